import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { cx } from './cx';
import { Icon } from './Icon';
import { Text } from './Text';

const BACK_ONLINE_MS = 2000;

/** Pushes the app down under an amber strip while offline, and a green one for a moment on return. */
export function OfflineStrip({ online, children }: { online: boolean; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(!online);
  if (!online && !shown) setShown(true);

  useEffect(() => {
    if (!online || !shown) return;
    const timer = setTimeout(() => setShown(false), BACK_ONLINE_MS);
    return (): void => clearTimeout(timer);
  }, [online, shown]);

  // The strip takes the top inset, so the screens under it must not add it again.
  const remaining = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [insets, shown]);

  return (
    <View className="flex-1 bg-page">
      {shown && (
        <View
          role="status"
          aria-live="polite"
          style={{ marginTop: insets.top }}
          className={cx(
            'flex-row items-center justify-center gap-2 py-1.5',
            online ? 'bg-success' : 'bg-warning',
          )}
        >
          <Icon name={online ? 'checkmark-circle' : 'cloud-offline'} size={15} tone="onAccent" />
          <Text variant="detail" tone="onAccent">
            {online ? 'Back online' : "You're offline"}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={remaining}>{children}</SafeAreaInsetsContext.Provider>
    </View>
  );
}
