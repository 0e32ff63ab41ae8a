import { ROLE_NAMES } from '@banquette/core/staff/roles';
import type { VenueRole } from '@banquette/core/staff/schema';
import { STATUS_NAMES } from '@banquette/core/venues/status';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpsVenue, type OpsVenue } from '@/hooks/ops/useOpsVenue';
import { useMyRoles } from '@/hooks/staff/useMyRoles';
import { useVenue } from '@/hooks/venues/useVenue';

function Monogram({ name }: { name: string }): ReactElement {
  const [letter = ''] = name;
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-tile bg-accent">
      <Text variant="section" tone="onAccent" allowFontScaling={false}>
        {letter.toUpperCase()}
      </Text>
    </View>
  );
}

function standingOf({ venue, role }: Pick<OpsVenue, 'venue' | 'role'>): string {
  return venue.status === 'published'
    ? ROLE_NAMES[role]
    : `${ROLE_NAMES[role]} · ${STATUS_NAMES[venue.status]}`;
}

function VenueRow({ membership, onPress }: { membership: VenueRole; onPress: () => void }): ReactElement {
  const open = useOpsVenue().venue;
  const { data: venue, isLoading } = useVenue(membership.venueId);
  if (isLoading) return <SkeletonRows count={1} className="px-4" />;
  if (!venue)
    return (
      <Row icon="cloud-offline-outline" label="Not saved on this device" hint="Connect to open this venue." />
    );
  return (
    <Row
      leading={<Monogram name={venue.name} />}
      label={venue.name}
      hint={standingOf({ venue, role: membership.role })}
      selected={venue.id === open.id}
      onPress={onPress}
    />
  );
}

export function VenueSwitcher({ onLeave }: { onLeave?: () => void }): ReactElement {
  const { venue, role } = useOpsVenue();
  const roles = useMyRoles();
  const [open, setOpen] = useState(false);

  function close(): void {
    setOpen(false);
    onLeave?.();
  }

  function switchTo(venueId: string): void {
    close();
    if (venueId !== venue.id) router.replace(`/ops/${venueId}`);
  }

  function openAnother(): void {
    close();
    router.push('/ops/new');
  }

  return (
    <View className="px-3.5">
      <Touchable
        label={`Switch venue, now ${venue.name}`}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-2.5 rounded-input p-2"
      >
        <Monogram name={venue.name} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2} className="font-bold">
            {venue.name}
          </Text>
          <Text variant="detail">{standingOf({ venue, role })}</Text>
        </View>
        <Icon name="chevron-expand" size={16} tone="muted" />
      </Touchable>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Your venues"
        footer={<Button label="Open another venue" icon="add" variant="secondary" onPress={openAnother} />}
      >
        <QueryView query={roles} quiet>
          {(memberships) => (
            <RowGroup>
              {memberships.map((membership) => (
                <VenueRow
                  key={membership.venueId}
                  membership={membership}
                  onPress={() => switchTo(membership.venueId)}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Sheet>
    </View>
  );
}
