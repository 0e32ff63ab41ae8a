import { formatAge } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Live } from '@/hooks/shared/useLive';
import { useNow } from '@/hooks/shared/useNow';

/** Says that a screen shows the device's copy, and how old that is. */
export function SavedCopyNote({
  query: { reconnecting, savedAt },
}: {
  query: Pick<Live<unknown>, 'reconnecting' | 'savedAt'>;
}): ReactElement | null {
  const now = useNow();
  if (!reconnecting) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-1.5">
      <Icon name="cloud-offline-outline" size={14} tone="warning" />
      <Text variant="detail" className="shrink">
        Saved on this device {formatAge(savedAt ?? now, now)}
      </Text>
    </View>
  );
}
