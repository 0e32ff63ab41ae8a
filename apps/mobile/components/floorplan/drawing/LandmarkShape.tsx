import { LANDMARK_NAMES, type Landmark } from '@banquette/core/floorplan/schema';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '@/lib/design/tokens';
import { FloorLabel } from './FloorLabel';

interface LandmarkShapeProps {
  kind: Landmark['kind'];
  width: number;
  height: number;
}

const OUTLINES: Record<Landmark['kind'], string> = {
  dj: 'rounded-b-[24px] rounded-t bg-high',
  'dance-floor': 'overflow-hidden rounded-[20px] border border-dashed border-white/10',
  bar: 'rounded-card bg-high',
  entrance: 'rounded-tile border border-white/15',
};

const WIDTH_OF_A_LETTER = 9;

export const LandmarkShape = memo(function LandmarkShape({
  kind,
  width,
  height,
}: LandmarkShapeProps): ReactElement {
  const glowId = useId();
  const name = LANDMARK_NAMES[kind];
  const sideways = height > width && width < (name.length + 1) * WIDTH_OF_A_LETTER;

  return (
    <View
      className={`pointer-events-none items-center justify-center ${OUTLINES[kind]}`}
      style={{ width, height }}
    >
      {kind === 'dance-floor' && (
        <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
        </Svg>
      )}
      <View
        className="items-center"
        style={{ width: sideways ? height : width, transform: [{ rotate: sideways ? '-90deg' : '0deg' }] }}
      >
        <FloorLabel>{name}</FloorLabel>
      </View>
    </View>
  );
});
