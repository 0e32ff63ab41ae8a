import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { FormError } from '@/components/ui/form/FormError';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/store/account';
import { demoLogins } from '../../demo/logins';
import { signInAs } from './actions';

export function Logins({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const userId = useAccount((account) => account.userId);
  const signIn = useMutation({ mutationFn: signInAs, onSuccess: onSignedIn });
  return (
    <>
      <RowGroup>
        {Object.values(demoLogins).map((login) => (
          <Row
            key={login.userId}
            leading={<Avatar name={login.name} size={40} />}
            label={login.label}
            hint={
              signIn.isPending && signIn.variables === login
                ? 'Signing in…'
                : `${login.name} · ${login.email}`
            }
            selected={login.userId === userId}
            onPress={() => signIn.isPending || signIn.mutate(login)}
          />
        ))}
      </RowGroup>
      <FormError error={signIn.error} />
      <Text variant="caption">Operations and Platform admin open from Profile.</Text>
    </>
  );
}
