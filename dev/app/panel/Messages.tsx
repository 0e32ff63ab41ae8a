import { formatDateTime } from '@banquette/core/shared/format';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/hooks/shared/useRead';
import type { LocalPush } from '../push/local-push';
import { sentMessages } from './actions';
import { DEMO_ZONE } from './Clock';

export function Messages({ push, onOpened }: { push: LocalPush; onOpened: () => void }): ReactNode {
  const messages = useRead(['devMessages'], sentMessages, { staleTime: 0, refetchInterval: 3000 });
  const reminders = push
    .pending()
    .sort((a, b) => a.deliverAt - b.deliverAt)
    .slice(0, 3);
  return (
    <>
      {reminders.length > 0 && (
        <RowGroup title="Next reminders">
          {reminders.map((reminder) => (
            <Row
              key={reminder.id}
              icon="alarm-outline"
              label={reminder.title}
              hint={formatDateTime(reminder.deliverAt, DEMO_ZONE)}
              onPress={() => {
                onOpened();
                push.open(reminder);
              }}
            />
          ))}
        </RowGroup>
      )}
      <QueryView query={messages} empty={<Text tone="muted">No mail or SMS has been sent yet.</Text>}>
        {(sent) => (
          <RowGroup title="Mail and SMS">
            {sent.map(({ channel, to, subject, text, sentAt }) => (
              <Row
                key={`${to} ${sentAt} ${text}`}
                icon={channel === 'mail' ? 'mail-outline' : 'chatbubble-outline'}
                label={to}
                hint={subject ? `${subject}\n${text}` : text}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
