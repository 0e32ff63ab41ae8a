import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useWide } from '@/components/ui/useWide';
import { useOpsVenue } from '@/hooks/ops/useOpsVenue';
import { OpsDrawer } from './OpsDrawer';

interface OpsScreenProps extends Omit<ScreenProps, 'header' | 'width' | 'tab'> {
  title: string;
  /** The venue's name, unless given. */
  eyebrow?: string;
  /** Beside the title on a wide window, and in a row under it on a phone. */
  actions?: ReactNode;
  /** Beside the title at every width, so one small control. */
  right?: ReactNode;
}

/** The frame of every screen in Operations. */
export function OpsScreen({ title, eyebrow, actions, right, ...screen }: OpsScreenProps): ReactElement {
  const wide = useWide();
  const { venue } = useOpsVenue();

  const header = (
    <View className="gap-3">
      <TitleHeader
        title={title}
        eyebrow={eyebrow ?? venue.name}
        left={!wide && <OpsDrawer />}
        right={
          <>
            {wide && actions}
            {right}
          </>
        }
      />
      {!wide && !!actions && <View className="flex-row flex-wrap items-center gap-2">{actions}</View>}
    </View>
  );
  return <Screen width="full" header={header} {...screen} />;
}
