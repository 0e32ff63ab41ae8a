import type { Table } from '@banquette/core/floorplan/schema';
import { seatsOf } from '@banquette/core/floorplan/seats';
import { memo, useId, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { colors, fonts } from '@/lib/design/tokens';
import { frameStyle } from './frame';
import { tableTones, type TableTone } from './tones';

interface TableShapeProps extends Pick<Table, 'name' | 'shape' | 'capacity'> {
  width: number;
  height: number;
  tone: TableTone;
  caption: string;
}

const SEAT_ROOM = 9;
const SEAT_SIZE = 4.4;
const HATCH = 8;
const USUAL_SIDE = 51;
const GLYPH_WIDTH = 0.64;
const SMALLEST_TYPE = 7;

/** The size at which a line fits across the table. */
function typeSize(text: string, usual: number, room: number): number {
  return Math.max(SMALLEST_TYPE, Math.min(usual, room / (text.length * GLYPH_WIDTH)));
}

/** One table with its seats. Each has a drawing of its own, since Android refuses one as large as a room. */
export const TableShape = memo(function TableShape(props: TableShapeProps): ReactElement {
  const { name, shape, capacity, width, height, tone, caption } = props;
  const hatchId = useId();
  const style = tableTones[tone];
  const round = shape === 'round';
  const side = Math.min(width, height);
  const corner = round ? side / 2 : Math.min(16, side * 0.28);
  const outline = { width, height, rx: round ? width / 2 : corner, ry: round ? height / 2 : corner };
  const canvas = { x: -SEAT_ROOM, y: -SEAT_ROOM, w: width + 2 * SEAT_ROOM, h: height + 2 * SEAT_ROOM };
  const seats = seatsOf(shape, width, height, capacity).map(
    ({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`,
  );
  const growth = Math.min(1.25, side / USUAL_SIDE);
  const room = width - (round ? 8 : 7);
  const lines = [
    { text: name, size: typeSize(name, 13.5 * growth, room), color: style.name, font: fonts.extrabold },
    { text: caption, size: typeSize(caption, 11 * growth, room), color: style.caption, font: fonts.semibold },
  ];

  return (
    <View
      className="pointer-events-none items-center justify-center"
      style={{
        width,
        height,
        borderRadius: corner,
        boxShadow: tone === 'chosen' ? `0 0 22px 3px ${colors.accent}99` : undefined,
      }}
    >
      <Svg style={frameStyle(canvas)} viewBox={`${canvas.x} ${canvas.y} ${canvas.w} ${canvas.h}`}>
        {style.pattern === 'hatched' && (
          <>
            <Defs>
              <Pattern id={hatchId} width={HATCH} height={HATCH} patternUnits="userSpaceOnUse">
                <Path
                  d="M-1 1l2-2M0 8l8-8M7 9l2-2"
                  stroke={colors.ink}
                  strokeOpacity={0.1}
                  strokeWidth={1.4}
                />
              </Pattern>
            </Defs>
            <Rect {...outline} fill={`url(#${hatchId})`} />
          </>
        )}
        <Rect
          {...outline}
          fill={style.line}
          fillOpacity={style.tint}
          stroke={style.line}
          strokeWidth={1.6}
          strokeDasharray={style.pattern === 'dashed' ? '5 3' : undefined}
        />
        <Path
          d={seats.join('')}
          stroke={style.line}
          strokeOpacity={0.75}
          strokeWidth={SEAT_SIZE}
          strokeLinecap="round"
        />
      </Svg>
      {lines.map(({ text, size, color, font }) => (
        <Text
          key={font}
          numberOfLines={1}
          // A drawing grows by zooming, and the list of tables follows the reader's text size.
          allowFontScaling={false}
          selectable={false}
          style={{ maxWidth: width - 4, color, fontFamily: font, fontSize: size, lineHeight: size * 1.22 }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
});
