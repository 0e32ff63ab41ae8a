import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Frame } from '@/components/root/Frame';
import { WhileOpen } from '@/components/root/WhileOpen';
import { OfflineStrip } from '@/components/ui/OfflineStrip';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useOnline } from '@/hooks/shared/useOnline';
import { useStartUp } from '@/hooks/shared/useStartUp';
import { colors } from '@/lib/design/tokens';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

export default function RootLayout(): ReactNode {
  const started = useStartUp();
  const online = useOnline();
  return (
    <Frame ready={started}>
      <OfflineStrip online={online}>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }} />
      </OfflineStrip>
      <OverlayHost />
      <WhileOpen />
    </Frame>
  );
}
