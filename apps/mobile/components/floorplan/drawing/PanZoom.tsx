import { grow, type Box } from '@banquette/core/floorplan/geometry';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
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
  /** The part of the room that fills the window until the person zooms or pans. */
  home: Box;
  /** A part to keep in view. */
  focus: Box | null;
  children: (lens: Lens) => ReactNode;
}

const FOCUS_MARGIN = 24;
/** Below this scale, a button offers to zoom in. */
const SMALL_SCALE = 0.75;
/** Below this scale, a chosen table is also brought closer. */
const TINY_SCALE = 0.6;

export function PanZoom({ stage, home, focus, children }: PanZoomProps): ReactElement {
  const start = framing(home, stage);
  const camera = useSharedValue(start);
  const draggedAt = useSharedValue(0);
  const [lens] = useState({ camera, draggedAt });
  const [roaming, setRoaming] = useState(false);
  const surface = useRef<View>(null);
  const closeUp = focus !== null && start.scale < TINY_SCALE;

  const glideTo = (next: Camera): void => camera.set(withTiming({ ...next }, { duration: durations.base }));

  const settle = useEffectEvent(() => {
    const rest = roaming ? keepInRoom(camera.get(), stage) : start;
    if (!focus) return glideTo(rest);
    const from = closeUp ? camera.get() : rest;
    const centre = {
      x: (focus.x + focus.w / 2) * from.scale + from.x,
      y: (focus.y + focus.h / 2) * from.scale + from.y,
    };
    const near = from.scale < TINY_SCALE ? zoomAbout(from, centre, READABLE_SCALE / from.scale, stage) : from;
    glideTo(revealing(near, grow(focus, FOCUS_MARGIN), stage));
  });
  const scene = JSON.stringify([stage, home, focus]);
  useEffect(() => settle(), [scene]);

  useWheel(surface, (point, factor) => {
    camera.set(zoomAbout(camera.get(), point, factor, stage));
    setRoaming(true);
  });

  // A room that is all in view leaves drags to the page around it.
  const canPan = roaming || closeUp || home !== stage.room;
  const pan = Gesture.Pan()
    .enabled(canPan)
    .minDistance(8)
    .averageTouches(true)
    .onStart(() => scheduleOnRN(setRoaming, true))
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = camera.get();
      camera.set(keepInRoom({ x: x + changeX, y: y + changeY, scale }, stage));
    })
    .onEnd(() => draggedAt.set(Date.now()));
  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(setRoaming, true))
    .onChange(({ focalX, focalY, scaleChange }) => {
      camera.set(zoomAbout(camera.get(), { x: focalX, y: focalY }, scaleChange, stage));
    });

  const transform = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const toggleZoom = (): void => {
    const middle = { x: stage.width / 2, y: stage.height / 2 };
    glideTo(roaming ? start : zoomAbout(camera.get(), middle, 1.1 / camera.get().scale, stage));
    setRoaming(!roaming);
  };

  const { room } = stage;
  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)} touchAction={canPan ? 'none' : 'pan-y'}>
        <View ref={surface} collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            style={[{ width: room.x + room.w, height: room.y + room.h, transformOrigin: 'top left' }, transform]}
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
