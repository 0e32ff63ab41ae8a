import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { fontFiles } from '@/lib/design/fonts';
import { colors } from '@/lib/design/tokens';

void preventAutoHideAsync();

/** What every screen needs around it. The splash screen stays up until the fonts and the caller are ready. */
export function Frame({ ready = true, children }: { ready?: boolean; children: ReactNode }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const shown = ready && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (shown) hide();
  }, [shown]);

  return (
    <GestureRoot style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>{shown && children}</SafeAreaProvider>
    </GestureRoot>
  );
}
