import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useGestures } from '@/components/deferred/useGestures';
import { Dialog, type DialogProps } from './Dialog';
import type { PanelProps } from './DialogCard';
import { Layer } from './Layer';
import { PanelHeader } from './PanelHeader';
import { useWide } from './useWide';

function OpenSheet(props: PanelProps): ReactElement {
  const wide = useWide();
  // One that opens before the gestures have loaded stays a dialog, since a swap would lose what was typed.
  const [gestures] = useState(useGestures().data);
  const { children, footer, ...heading } = props;
  if (wide || !gestures) return <Dialog open {...props} />;

  return (
    <Layer label={heading.title} onClose={heading.onClose}>
      <gestures.SheetSurface onClose={heading.onClose}>
        <PanelHeader {...heading} />
        <View className="gap-4 px-5">
          {children}
          {!!footer && <View className="gap-3 pt-1">{footer}</View>}
        </View>
      </gestures.SheetSurface>
    </Layer>
  );
}

/** A modal bottom sheet, or a centred dialog on a wide window. Its children mount afresh at each opening. */
export function Sheet({ open, ...panel }: DialogProps): ReactElement | null {
  return open ? <OpenSheet {...panel} /> : null;
}
