import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durations } from '@/lib/design/tokens';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import type { ModalFrameProps } from './ModalFrame';

export function Drawer({
  open,
  children,
  ...layer
}: ModalFrameProps & { open: boolean }): ReactElement | null {
  const { top } = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Layer {...layer}>
      <FadeIn
        from="left"
        duration={durations.fast}
        style={{ flex: 1, width: 280, maxWidth: '80%', backgroundColor: colors.surface }}
      >
        {children}
      </FadeIn>
      <View className="absolute right-2.5" style={{ top: top + 20 }}>
        <IconButton icon="close" label="Close" variant="photo" onPress={layer.onClose} />
      </View>
    </Layer>
  );
}
