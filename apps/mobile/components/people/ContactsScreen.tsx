import { useState, type ReactNode } from 'react';
import { CodeForm } from '@/components/auth/CodeForm';
import { ContactForm, type ContactKind } from '@/components/auth/ContactForm';
import { BarHeader } from '@/components/ui/BarHeader';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { useCall } from '@/hooks/shared/useCall';
import { useSession } from '@/hooks/shared/useSession';

const TITLES = { email: 'Add an e-mail address', phone: 'Add a phone number' };

function AddContact({ kind }: { kind: ContactKind }): ReactNode {
  const [{ contact, sent }, setEntry] = useState({ contact: '', sent: false });
  const add = useCall('addContact', { onSuccess: () => toast.success('You can now sign in with either.') });

  function change(): void {
    add.reset();
    setEntry({ contact, sent: false });
  }

  return (
    <Section title={TITLES[kind]} action={sent ? { label: 'Change', onPress: change } : undefined}>
      {sent ? (
        <CodeForm
          contact={contact}
          isPending={add.isPending}
          error={add.error}
          onSubmit={(code) => add.mutate({ contact, code })}
          onResent={add.reset}
        />
      ) : (
        <ContactForm
          kind={kind}
          initialContact={contact}
          onSent={(to) => setEntry({ contact: to, sent: true })}
        />
      )}
    </Section>
  );
}

export function ContactsScreen(): ReactNode {
  const { account, error, retry } = useSession();
  return (
    <Screen header={<BarHeader title="E-mail and phone" back="/profile" />}>
      <QueryView query={{ data: account ?? undefined, error, retry }}>
        {({ email, phone }) => (
          <>
            <Text tone="muted">
              You sign in with these, and we send booking news to them. Other guests never see them.
            </Text>
            <RowGroup>
              {email && <Row icon="mail-outline" label={email} hint="Verified e-mail address" />}
              {phone && <Row icon="call-outline" label={phone} hint="Verified phone number" />}
            </RowGroup>
            {!(email && phone) && <AddContact kind={email ? 'phone' : 'email'} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
