import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useWide } from '@/components/ui/useWide';
import { Wash } from '@/components/ui/Wash';
import { colors, sizes } from '@/lib/design/tokens';
import { WelcomeArt } from './WelcomeArt';

interface Props {
  title: string;
  /** Absent on the first step. */
  onBack?: () => void;
  children: ReactNode;
}

function Poster(): ReactNode {
  return (
    <View className="min-h-64 flex-1 justify-end overflow-hidden">
      <WelcomeArt />
      <View className="w-full max-w-[480px] gap-2 self-center px-5 pt-24 wide:self-start wide:p-12">
        <Text variant="eyebrow">Banquette</Text>
        <Text variant="poster" role="heading">
          {'Your table\nis waiting'}
        </Text>
        <Text tone="muted">
          Pick your spot on the floorplan, see its price up front and bring your friends.
        </Text>
      </View>
    </View>
  );
}

/** A wide window keeps the poster beside every step. A phone shows it above the first one alone. */
export function SignInLayout({ title, onBack, children }: Props): ReactNode {
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const underPoster = !wide && !onBack;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.page }}
    >
      {wide && <Poster />}
      <View className={wide ? 'w-[480px] border-l border-hairline px-6' : 'flex-1'}>
        {!wide && onBack && <Wash />}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          {underPoster && <Poster />}
          <View
            className="w-full max-w-[480px] gap-4 self-center px-5 wide:my-auto"
            style={{
              paddingTop: sizes.gutter + (underPoster ? 0 : insets.top),
              paddingBottom: sizes.gutter + insets.bottom,
            }}
          >
            {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} className="mb-4" />}
            {!underPoster && (
              <Text variant="title" role="heading">
                {title}
              </Text>
            )}
            {children}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
