import { formatAge } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Live } from '@/hooks/shared/useLive';
import { useNow } from '@/hooks/shared/useNow';

/** Says that a screen shows the device's copy, and how old that is. */
export function SavedCopyNote({
  query: { reconnecting, savedAt },
  className,
}: {
  query: Pick<Live<unknown>, 'reconnecting' | 'savedAt'>;
  className?: string;
}): ReactElement | null {
  const now = useNow();
  if (!reconnecting) return null;
  return (
    <View role="status" className={cx('flex-row items-center justify-center gap-1.5', className)}>
      <Icon name="cloud-offline-outline" size={14} tone="warning" />
      <Text variant="detail" className="shrink">
        Saved on this device {formatAge(savedAt ?? now, now)}
      </Text>
    </View>
  );
}
