import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The glass behind a bar. Its tint alone keeps text readable, since Android draws no blur. */
export function Frost(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0">
      <BlurView intensity={85} tint="dark" style={StyleSheet.absoluteFill} />
      <View className="flex-1 bg-surface/80" />
    </View>
  );
}
