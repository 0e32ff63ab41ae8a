import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DRIVER } from '@/lib/design/motion';
import { Footer } from './Footer';
import { Frost } from './Frost';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnimatedValue } from './useAnimatedValue';
import { useBack } from './useBack';

const COLUMN = 'w-full max-w-column self-center';
const BAR_HEIGHT = 68;
const FADE_DISTANCE = 80;

interface PhotoScreenProps {
  /** Shown in the bar once the hero has scrolled away. */
  title: string;
  back: Href;
  hero: ReactNode;
  right?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen that opens on a picture under the status bar. */
export function PhotoScreen({ title, back, hero, right, footer, children }: PhotoScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const goBack = useBack(back);
  const [heroHeight, setHeroHeight] = useState(0);
  const scrolled = useAnimatedValue(0);
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], DRIVER);
  const solidAt = Math.max(heroHeight - insets.top - BAR_HEIGHT - FADE_DISTANCE, FADE_DISTANCE);
  const fade = {
    opacity: scrolled.interpolate({
      inputRange: [solidAt - FADE_DISTANCE, solidAt],
      outputRange: [0, 1],
      extrapolate: 'clamp',
    }),
  };

  return (
    <View className="flex-1 bg-page">
      <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
        <Animated.View style={[StyleSheet.absoluteFill, fade]}>
          <Frost />
        </Animated.View>
        <View className={`${COLUMN} flex-row items-center gap-2 px-5`} style={{ height: BAR_HEIGHT }}>
          <IconButton icon="chevron-back" label="Back" variant="photo" onPress={goBack} />
          <Animated.View aria-hidden style={[{ flex: 1 }, fade]}>
            <Text variant="bar" numberOfLines={1} className="text-center">
              {title}
            </Text>
          </Animated.View>
          <View className="min-w-11 flex-row gap-2">{right}</View>
        </View>
      </View>
      <Animated.ScrollView tabIndex={0} onScroll={onScroll} scrollEventThrottle={16}>
        <View
          className={`${COLUMN} overflow-hidden wide:rounded-b-hero`}
          onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}
        >
          {hero}
        </View>
        <View
          className={`${COLUMN} gap-6 px-5 pt-4`}
          style={{ paddingBottom: 32 + (footer ? 0 : insets.bottom) }}
        >
          {children}
        </View>
      </Animated.ScrollView>
      {!!footer && <Footer className={`${COLUMN} px-5`}>{footer}</Footer>}
    </View>
  );
}
