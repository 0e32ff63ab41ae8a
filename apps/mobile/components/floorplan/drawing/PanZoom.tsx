import { grow, type Box } from '@banquette/core/floorplan/geometry';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/ui/IconButton';
import { durations } from '@/lib/design/tokens';
import { framing, keepInRoom, READABLE_SCALE, revealing, zoomAbout, type Camera, type Stage } from './camera';
import { useWheel } from './useWheel';

/** What the things in a room need to know of the view. */
export interface Lens {
  camera: SharedValue<Camera>;
  /** When a finger or the mouse last dragged the room. */
  draggedAt: SharedValue<number>;
}

export interface PanZoomProps {
  stage: Stage;
  /** The furnished part of a room that has space to spare. Such a room opens on it, and can always be panned. */
  home?: Box;
  /** A part to keep in view. */
  focus: Box | null;
  children: (lens: Lens) => ReactNode;
}

const FOCUS_MARGIN = 24;
/** Below this scale, a button offers to zoom in. */
const SMALL_SCALE = 0.75;
/** Below this scale, a chosen table is also brought closer. */
const TINY_SCALE = 0.6;

function stamp(time: SharedValue<number>): void {
  'worklet';
  time.set(Date.now());
}

export function PanZoom({ stage, home, focus, children }: PanZoomProps): ReactElement {
  const start = framing(home ?? stage.room, stage);
  const camera = useSharedValue(start);
  const draggedAt = useSharedValue(0);
  const [lens] = useState({ camera, draggedAt });
  const [zoomedIn, setZoomedIn] = useState(false);
  const roaming = zoomedIn || home !== undefined;
  const surface = useRef<View>(null);

  // Set by what zooms, and not by watching the camera, which also moves when the window changes size.
  const noteZoom = (scale: number): void => setZoomedIn(scale > start.scale + 0.01);
  const glideTo = (next: Camera): void =>
    camera.set(
      withTiming({ ...next }, { duration: durations.base }, () => scheduleOnRN(noteZoom, next.scale)),
    );

  const settle = useEffectEvent(() => {
    const rest = roaming ? keepInRoom(camera.get(), stage) : start;
    if (!focus) return glideTo(rest);
    const centre = {
      x: (focus.x + focus.w / 2) * rest.scale + rest.x,
      y: (focus.y + focus.h / 2) * rest.scale + rest.y,
    };
    const tooSmall = rest.scale < TINY_SCALE && !home;
    const near = tooSmall ? zoomAbout(rest, centre, READABLE_SCALE / rest.scale, stage) : rest;
    glideTo(revealing(near, grow(focus, FOCUS_MARGIN), stage));
  });
  const scene = JSON.stringify([stage, focus]);
  useEffect(() => settle(), [scene]);

  useWheel(surface, (point, factor) => {
    camera.set(zoomAbout(camera.get(), point, factor, stage));
    noteZoom(camera.get().scale);
  });

  // A room that is all in view leaves drags to the page around it.
  const pan = Gesture.Pan()
    .enabled(roaming)
    .minDistance(8)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = camera.get();
      camera.set(keepInRoom({ x: x + changeX, y: y + changeY, scale }, stage));
    })
    .onEnd(() => stamp(draggedAt));
  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      camera.set(zoomAbout(camera.get(), { x: focalX, y: focalY }, scaleChange, stage));
    })
    .onEnd(() => scheduleOnRN(noteZoom, camera.get().scale));

  const transform = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const toggleZoom = (): void => {
    const middle = { x: stage.width / 2, y: stage.height / 2 };
    glideTo(roaming ? start : zoomAbout(start, middle, 1 / start.scale, stage));
  };

  const { room } = stage;
  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)} touchAction={roaming ? 'none' : 'pan-y'}>
        <View ref={surface} collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            style={[
              { width: room.x + room.w, height: room.y + room.h, transformOrigin: 'top left' },
              transform,
            ]}
          >
            {children(lens)}
          </Animated.View>
        </View>
      </GestureDetector>
      {(roaming || start.scale < SMALL_SCALE) && (
        <View className="absolute bottom-2 right-2 rounded-pill bg-raised">
          <IconButton
            icon={roaming ? 'contract-outline' : 'expand-outline'}
            label={roaming ? 'Show the whole room' : 'Zoom in'}
            onPress={toggleZoom}
          />
        </View>
      )}
    </>
  );
}
