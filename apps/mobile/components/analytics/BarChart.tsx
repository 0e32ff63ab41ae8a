import { scaleBand, scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '@/lib/design/tokens';

const TOP = 10;
const BELOW_BARS = 26;
const CHARACTER_WIDTH = 7;
const DATE_WIDTH = 64;
const AXIS_TEXT = { fill: colors.muted, fontFamily: fonts.medium, fontSize: 11 };

interface Bar {
  label: string;
  value: number;
  before: number;
}

interface BarChartProps {
  label: string;
  bars: Bar[];
  formatValue: (value: number) => string;
  selected: number;
  onSelect: (index: number) => void;
}

/** Bars for the range and a dashed line for the period before. It fills its parent. */
export function BarChart({ label, bars, formatValue, selected, onSelect }: BarChartProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  const highest = Math.max(1, ...bars.flatMap(({ value, before }) => [value, before]));
  const y = scaleLinear([0, highest], [height - BELOW_BARS, TOP]).nice(4);
  const ticks = y.ticks(4).filter(Number.isInteger);
  const left = 10 + CHARACTER_WIDTH * Math.max(...ticks.map((tick) => formatValue(tick).length));
  const x = scaleBand(bars.keys(), [left, width]).padding(0.3);
  const centreOf = (index: number): number => (x(index) ?? 0) + x.bandwidth() / 2;
  const barWidth = Math.min(x.bandwidth(), 64);
  const labelEvery = Math.ceil(DATE_WIDTH / x.step());
  const beforeLine = line<Bar>(
    (_, index) => centreOf(index),
    ({ before }) => y(before),
  ).curve(curveMonotoneX);

  // Bars can be far narrower than a thumb, so a touch anywhere picks the nearest.
  function selectNearest({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.round((nativeEvent.locationX - centreOf(0)) / x.step());
    onSelect(Math.min(Math.max(index, 0), bars.length - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-1"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.hairline} />
              <Text x={left - 8} y={y(tick) + 4} textAnchor="end" {...AXIS_TEXT}>
                {formatValue(tick)}
              </Text>
            </G>
          ))}
          {bars.map((bar, index) => (
            <G key={index}>
              {index === selected && (
                <Line x1={centreOf(index)} x2={centreOf(index)} y1={TOP} y2={y(0)} stroke={colors.faint} />
              )}
              <Rect
                x={centreOf(index) - barWidth / 2}
                y={y(bar.value)}
                width={barWidth}
                height={y(0) - y(bar.value)}
                rx={Math.min(5, barWidth / 3)}
                fill={index === selected ? colors.ink : colors.accent}
              />
              {index % labelEvery === 0 && centreOf(index) + DATE_WIDTH / 3 < width && (
                <Text x={centreOf(index)} y={height - 6} textAnchor="middle" {...AXIS_TEXT}>
                  {bar.label}
                </Text>
              )}
            </G>
          ))}
          <Path
            d={beforeLine(bars) ?? ''}
            fill="none"
            stroke={colors.info}
            strokeWidth={1.5}
            strokeDasharray="4 4"
          />
        </Svg>
      )}
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearest}
        onResponderMove={selectNearest}
      />
    </View>
  );
}
