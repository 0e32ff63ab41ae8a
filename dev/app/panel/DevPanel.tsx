import { formatDateTime } from '@banquette/core/shared/format';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/shared/useNow';
import type { LocalPush } from '../push/local-push';
import { useAskedCode } from './actions';
import { Clock, DEMO_ZONE } from './Clock';
import { Logins } from './Logins';
import { Messages } from './Messages';

const PARTS = ['Sign in', 'Messages', 'Clock'].map((label) => ({ value: label, label }));

/** A slim bar under the app, so that it covers nothing, and the sheet that it opens. */
export function DevPanel({ push }: { push: LocalPush }): ReactNode {
  const [open, setOpen] = useState(false);
  const [part, setPart] = useState('Sign in');
  const code = useAskedCode();
  const now = useNow(5000);
  const { bottom } = useSafeAreaInsets();
  const close = (): void => setOpen(false);

  return (
    <>
      <Touchable
        label="Dev panel"
        onPress={() => setOpen(true)}
        className="min-h-7 flex-row items-center justify-center gap-2 border-t border-hairline"
        style={{ marginBottom: bottom }}
      >
        <Icon name="construct-outline" size={12} tone="info" />
        <Text variant="micro" tone="info">
          Dev panel
        </Text>
        <Text variant="micro" tone={code ? 'default' : 'muted'}>
          {code ? `Your code is ${code}` : `Test logins · ${formatDateTime(now, DEMO_ZONE)}`}
        </Text>
      </Touchable>
      <Sheet open={open} onClose={close} title="Dev panel">
        <Segments label="Part of the panel" options={PARTS} value={part} onChange={setPart} />
        {part === 'Sign in' && <Logins onSignedIn={close} />}
        {part === 'Messages' && <Messages push={push} onOpened={close} />}
        {part === 'Clock' && <Clock />}
      </Sheet>
    </>
  );
}
