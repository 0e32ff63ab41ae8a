import { piecesOf } from '@banquette/core/floorplan/draft';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TableShape } from '@/components/floorplan/drawing/TableShape';
import { EditorCanvas } from '@/components/floorplan/editor/EditorCanvas';
import { createFloorDraft } from '@/store/floorDraft';

// Unlike the real one, this is called whenever the table around it renders.
jest.mock('@/components/floorplan/drawing/TableShape', () => ({ TableShape: jest.fn(() => null) }));

test('in a room of 200, dragging one table renders no other', async () => {
  const tables = Array.from({ length: 200 }, (_, index) => ({
    ...{ id: `t${index}`, name: `T${index}`, x: (index % 20) * 5, y: Math.floor(index / 20) * 5, w: 3, h: 3 },
    ...{ zone: 'Main', shape: 'rect', capacity: 6, minSpendCents: 50_000, depositCents: 0, active: true },
  }));
  const store = createFloorDraft();
  store.getState().follow(piecesOf(tables, []), 1);
  render(<EditorCanvas store={store} flaws={new Map()} currency="USD" />, {
    wrapper: GestureHandlerRootView,
  });
  fireEvent(await screen.findByLabelText('Floorplan'), 'layout', {
    nativeEvent: { layout: { width: 900, height: 700 } },
  });
  const drawn = () => [...new Set(TableShape.mock.calls.map(([{ name }]) => name))];
  await waitFor(() => expect(drawn()).toHaveLength(200), { timeout: 60_000 });

  TableShape.mockClear();
  const path = [0, 20, 40, 60].map((translationY) => ({ translationX: 0, translationY }));
  act(() => fireGestureHandler(getByGestureTestId('move t199'), path));
  expect(store.getState().pieces.at(-1).y).toBeGreaterThan(45);
  expect(drawn()).toEqual(['T199']);
});
