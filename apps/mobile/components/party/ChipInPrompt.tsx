import type { Reservation } from '@banquette/core/booking/schema';
import { shareOwedBy } from '@banquette/core/party/shares';
import { formatMoney } from '@banquette/core/shared/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useOwnGuest } from '@/hooks/party/useGuests';

/** Shown to a friend who has been asked for a share and has not paid it. */
export function ChipInPrompt({ reservation }: { reservation: Reservation }): ReactElement | null {
  const owed = shareOwedBy(reservation, useOwnGuest(reservation.id));
  if (owed === null) return null;
  return (
    <Banner
      tone="info"
      icon="people-outline"
      title={`Your share is ${formatMoney(owed, reservation.currency)}`}
      message="The host paid the deposit."
      action={{ label: 'Chip in', onPress: () => router.push(`/checkout/share/${reservation.id}`) }}
    />
  );
}
