import type { NotificationSettings } from '@banquette/core/notifications/schema';
import type { ReactNode } from 'react';
import { BarHeader } from '@/components/ui/BarHeader';
import type { IconName } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import {
  useNotificationSettings,
  useSaveNotificationSettings,
} from '@/hooks/notifications/useNotificationSettings';
import { useServices } from '@/hooks/shared/useServices';
import { useSession } from '@/hooks/shared/useSession';

const ROWS: Record<keyof NotificationSettings, { icon: IconName; label: string; hint: string }> = {
  bookings: {
    icon: 'ticket-outline',
    label: 'Bookings and tickets',
    hint: 'Confirmations, changes, refunds and waitlist offers',
  },
  invites: { icon: 'mail-open-outline', label: 'Invites', hint: 'When a friend asks you to their table' },
  venues: { icon: 'storefront-outline', label: 'Your venues', hint: 'Staff invitations and approvals' },
  reminders: {
    icon: 'alarm-outline',
    label: 'Reminders',
    hint: 'Before the refund deadline, and before you arrive',
  },
};

export function NotificationSettingsScreen(): ReactNode {
  const { account } = useSession();
  const { push } = useServices();
  const query = useNotificationSettings();
  const save = useSaveNotificationSettings();
  const contact = account?.email ?? account?.phone ?? 'you';

  function switchFor(settings: NotificationSettings, name: keyof NotificationSettings): ReactNode {
    const change = (on: boolean): void =>
      save.mutate({ ...settings, [name]: on }, { onError: ({ message }) => toast.error(message) });
    return <SwitchRow {...ROWS[name]} value={settings[name]} onChange={change} />;
  }

  return (
    <Screen header={<BarHeader title="Notification settings" back="/profile" />}>
      <QueryView query={query}>
        {(settings) => (
          <>
            <Text tone="muted">
              Everything arrives in your inbox here. Choose what is also sent to {contact}.
            </Text>
            <RowGroup title={account?.email ? 'By e-mail' : 'By text message'}>
              {switchFor(settings, 'bookings')}
              {switchFor(settings, 'invites')}
              {switchFor(settings, 'venues')}
            </RowGroup>
            <RowGroup title="On your phone">
              {push ? (
                switchFor(settings, 'reminders')
              ) : (
                <Row {...ROWS.reminders} hint="Not available: no push service is set up" />
              )}
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
