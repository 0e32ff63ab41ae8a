import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog, type DialogProps } from './Dialog';
import { Layer } from './Layer';
import { PanelHeader } from './PanelHeader';
import { SheetSurface } from './SheetSurface';
import { useWide } from './useWide';

/** A modal bottom sheet, or a centred dialog on a wide window. Its children mount afresh at each opening. */
export function Sheet(props: DialogProps): ReactElement | null {
  const wide = useWide();
  const { open, children, footer, ...heading } = props;
  if (wide) return <Dialog {...props} />;
  if (!open) return null;

  return (
    <Layer label={heading.title} onClose={heading.onClose}>
      <SheetSurface onClose={heading.onClose}>
        <PanelHeader {...heading} />
        <View className="gap-4 px-5">
          {children}
          {!!footer && <View className="gap-3 pt-1">{footer}</View>}
        </View>
      </SheetSurface>
    </Layer>
  );
}
