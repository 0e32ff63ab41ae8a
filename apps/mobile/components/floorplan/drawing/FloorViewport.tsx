import type { Box } from '@banquette/core/floorplan/geometry';
import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useGestures } from '@/components/deferred/useGestures';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import type { PanZoomProps } from './PanZoom';

interface FloorViewportProps extends Omit<PanZoomProps, 'stage'> {
  /** All that there is to see, in points. */
  room: Box;
  className?: string;
}

/** The framed window onto a room. */
export function FloorViewport({ room, className = 'flex-1', ...rest }: FloorViewportProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const gestures = useGestures();

  return (
    <View
      role="group"
      aria-label="Floorplan"
      // Clipped, not hidden: a browser scrolls a hidden overflow to whatever takes the focus.
      className={`native:overflow-hidden rounded-card border border-hairline bg-surface web:overflow-clip ${className}`}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another covers measures zero.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      <QueryView query={gestures} skeleton={<Skeleton className="flex-1" />}>
        {({ PanZoom }) =>
          size && <PanZoom stage={{ room, width: size.width - 2, height: size.height - 2 }} {...rest} />
        }
      </QueryView>
    </View>
  );
}
