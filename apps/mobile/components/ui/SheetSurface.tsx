import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { durations, sizes } from '@/lib/design/tokens';

const SLIDE = { duration: durations.base };

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-hero border border-hairline bg-raised" />;
}

function Handle(): ReactElement {
  return (
    <View className="items-center pb-3.5 pt-2.5">
      <View className="h-1 w-10 rounded-pill bg-white/25" />
    </View>
  );
}

interface SheetSurfaceProps {
  onClose: () => void;
  children: ReactNode;
  /** Floats the sheet this far above the bottom, as a card. */
  bottomInset?: number;
}

/** Slides up to the height of its content, and is dragged away by its handle. */
export function SheetSurface({ onClose, children, bottomInset = 0 }: SheetSurfaceProps): ReactElement {
  const sheet = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const floating = bottomInset > 0;

  function onDraggedAway(): void {
    onClose();
    // Its owner may keep it open, to ask about unsaved work.
    requestAnimationFrame(() => sheet.current?.expand());
  }

  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableContentPanningGesture={false}
      animationConfigs={SLIDE}
      detached={floating}
      topInset={insets.top + sizes.target}
      bottomInset={bottomInset}
      backgroundComponent={Background}
      backgroundStyle={!floating && { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 }}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max((width - sizes.column) / 2, floating ? 12 : 0) }}
      onClose={onDraggedAway}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={{ paddingBottom: Math.max(floating ? 0 : insets.bottom, sizes.gutter) }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
