import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useGestures } from '@/components/deferred/useGestures';

interface InlineSheetProps {
  open: boolean;
  onClose: () => void;
  label: string;
  /** Floats it this far above the bottom, such as over the tab bar. */
  bottomInset?: number;
  children: ReactNode;
}

/** A sheet with no backdrop, so the screen behind stays usable. It goes last in a view that fills the screen. */
export function InlineSheet({ open, label, children, ...surface }: InlineSheetProps): ReactElement | null {
  const gestures = useGestures().data;
  if (!open) return null;

  const content = (
    <View role="region" aria-label={label} onAccessibilityEscape={surface.onClose} className="gap-3 px-5">
      {children}
    </View>
  );
  if (gestures) return <gestures.SheetSurface {...surface}>{content}</gestures.SheetSurface>;
  return (
    <View
      className="absolute w-full max-w-column self-center rounded-hero border border-hairline bg-raised py-5"
      style={{ bottom: surface.bottomInset ?? 0 }}
    >
      {content}
    </View>
  );
}
