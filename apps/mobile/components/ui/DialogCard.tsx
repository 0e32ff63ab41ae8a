import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/lib/design/tokens';
import { PanelHeader, type PanelHeading } from './PanelHeader';
import { passThrough } from './passThrough';

export interface PanelProps extends PanelHeading {
  children?: ReactNode;
  footer?: ReactNode;
}

export function DialogCard({ children, footer, ...heading }: PanelProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center justify-center px-5"
      style={[passThrough, { paddingTop: top + sizes.gutter, paddingBottom: bottom + sizes.gutter }]}
    >
      <View className="w-full max-w-[460px] shrink overflow-hidden rounded-hero border border-hairline bg-raised">
        <PanelHeader {...heading} className="pt-5" />
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-5 pb-5"
        >
          {children}
        </ScrollView>
        {!!footer && <View className="gap-3 px-5 pb-5">{footer}</View>}
      </View>
    </View>
  );
}
