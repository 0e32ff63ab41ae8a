import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { avatarColors, colors } from '@/lib/design/tokens';

const CENTRE = { x: 200, y: 150 };
const CHOSEN_ANGLE = 225;
const RINGS = [
  { radius: 96, angles: [0, 45, 90, 135, 180, CHOSEN_ANGLE, 270, 315], opacity: 0.3 },
  { radius: 172, angles: [10, 40, 70, 100, 130, 160, 190, 220, 250, 280, 310, 340], opacity: 0.13 },
];

function Glow({ id, color, strength }: { id: string; color: string; strength: number }): ReactNode {
  return (
    <RadialGradient id={id}>
      <Stop offset={0} stopColor={color} stopOpacity={strength} />
      <Stop offset={0.5} stopColor={color} stopOpacity={strength / 3} />
      <Stop offset={1} stopColor={color} stopOpacity={0} />
    </RadialGradient>
  );
}

function Booth({ angle, radius, opacity }: { angle: number; radius: number; opacity: number }): ReactNode {
  const chosen = angle === CHOSEN_ANGLE;
  return (
    <G
      transform={`translate(${CENTRE.x} ${CENTRE.y}) rotate(${angle + 180}) translate(0 ${-radius})`}
      opacity={chosen ? 1 : opacity}
    >
      {chosen && <Circle r={62} fill="url(#welcome-ember)" />}
      <Path
        d="M-18 14V0a18 18 0 0 1 36 0v14"
        fill="none"
        stroke={chosen ? colors.accentLight : colors.ink}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Circle cy={3} r={7} fill={colors.ink} />
    </G>
  );
}

/** A club from above: booths around a lit floor, one of them chosen. It fills its parent. */
export function WelcomeArt(): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <Glow id="welcome-ember" color={colors.accent} strength={0.85} />
          <Glow id="welcome-violet" color={avatarColors[0]} strength={0.9} />
          <LinearGradient id="welcome-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.4} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.75} stopColor={colors.page} stopOpacity={0.85} />
            <Stop offset={1} stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Circle cx={30} cy={30} r={260} fill="url(#welcome-violet)" />
        <Circle cx={CENTRE.x} cy={CENTRE.y} r={190} fill="url(#welcome-ember)" />
        {[22, 40, 58].map((r) => (
          <Circle key={r} cx={CENTRE.x} cy={CENTRE.y} r={r} fill="none" stroke={colors.ink} opacity={8 / r} />
        ))}
        {RINGS.flatMap(({ angles, ...ring }) =>
          angles.map((angle) => <Booth key={angle} angle={angle} {...ring} />),
        )}
        <Rect width={400} height={400} fill="url(#welcome-fade)" />
      </Svg>
    </View>
  );
}
