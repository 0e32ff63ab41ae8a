import type { Point } from '@banquette/core/floorplan/seats';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

const ZOOM_PER_PIXEL = { wheel: 0.002, pinch: 0.01 };

export function useWheel(view: RefObject<View | null>, onZoom: (focus: Point, factor: number) => void): void {
  const zoom = useEffectEvent(onZoom);

  useEffect(() => {
    const element: unknown = view.current;
    if (!(element instanceof HTMLElement)) return;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      // Browsers report a trackpad's pinch as a wheel with Ctrl held.
      const rate = event.ctrlKey ? ZOOM_PER_PIXEL.pinch : ZOOM_PER_PIXEL.wheel;
      zoom({ x: event.clientX - left, y: event.clientY - top }, Math.exp(-event.deltaY * rate));
    };
    // React's own wheel listener is passive, so it cannot keep the page still.
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, [view]);
}
