import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SheetSurface } from './SheetSurface';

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
  if (!open) return null;
  return (
    <SheetSurface {...surface}>
      <View role="region" aria-label={label} onAccessibilityEscape={surface.onClose} className="gap-3 px-5">
        {children}
      </View>
    </SheetSurface>
  );
}
