import { HOLD_MS } from '@banquette/core/booking/states';
import { MINUTE, SECOND } from '@banquette/core/shared/dates';
import { formatCountdown } from '@banquette/core/shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/shared/useNow';
import { colors } from '@/lib/design/tokens';

const SIZE = 44;
const STROKE = 3;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const ROUND = 2 * Math.PI * RING.r;
const HURRY_MS = 3 * MINUTE;

/** What is left of a hold, by the server's clock. */
export function CountdownRing({ expiresAt }: { expiresAt: number }): ReactElement {
  const left = Math.min(HOLD_MS, Math.max(0, expiresAt - useNow(SECOND)));
  const hurry = left <= HURRY_MS;
  return (
    <View
      accessible
      role="timer"
      aria-label={`Held for ${formatCountdown(left)} more`}
      className="h-11 w-11 items-center justify-center"
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.high} />
          <Circle
            {...RING}
            stroke={hurry ? colors.warning : colors.success}
            strokeLinecap="round"
            strokeDasharray={[(ROUND * left) / HOLD_MS, ROUND]}
          />
        </Svg>
      </View>
      <Text variant="micro" tone={hurry ? 'warning' : 'default'} tabular allowFontScaling={false}>
        {formatCountdown(left)}
      </Text>
    </View>
  );
}
