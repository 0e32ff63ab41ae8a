import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { frameStyle } from '../drawing/frame';

interface GridLinesProps {
  columns: number;
  rows: number;
  cellSize: number;
}

export const GridLines = memo(function GridLines({ columns, rows, cellSize }: GridLinesProps): ReactElement {
  const [w, h] = [columns * cellSize, rows * cellSize];
  const lines = [
    ...Array.from({ length: columns + 1 }, (_, column) => ({ x: column * cellSize, y: 0, w: 1, h })),
    ...Array.from({ length: rows + 1 }, (_, row) => ({ x: 0, y: row * cellSize, w, h: 1 })),
  ];
  return (
    <>
      {lines.map((line, index) => (
        <View key={index} className="pointer-events-none bg-white/[0.035]" style={frameStyle(line)} />
      ))}
    </>
  );
});
