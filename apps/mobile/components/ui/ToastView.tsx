import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations } from '@/lib/design/tokens';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';
import { useToast } from './toast';

const KINDS = {
  success: { icon: 'checkmark-circle', shownMs: 3000 },
  info: { icon: 'information-circle', shownMs: 4000 },
  danger: { icon: 'alert-circle', shownMs: 6000 },
} as const;

export function ToastView(): ReactElement {
  const { top } = useSafeAreaInsets();
  const { current } = useToast();

  useEffect(() => {
    if (!current) return;
    const timer = setTimeout(() => useToast.setState({ current: null }), KINDS[current.tone].shownMs);
    return (): void => clearTimeout(timer);
  }, [current]);

  return (
    <View
      role="status"
      className="pointer-events-none absolute inset-x-5 z-50 items-center"
      style={{ top: top + 16 }}
    >
      {current && (
        <FadeIn key={current.message} from="top" duration={durations.base} style={{ maxWidth: '100%' }}>
          <View className="max-w-md flex-row items-center gap-2.5 rounded-card border border-hairline bg-high px-4 py-3">
            <Icon name={KINDS[current.tone].icon} tone={current.tone} />
            <Text variant="label" className="shrink">
              {current.message}
            </Text>
          </View>
        </FadeIn>
      )}
    </View>
  );
}
