import type { ZonePanel } from '@banquette/core/floorplan/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FloorLabel } from './FloorLabel';
import { frameStyle } from './frame';

/** A line of capitals and the row of seats below it. */
const ROOM_FOR_NAME = 21;

export function ZonePanels({ panels }: { panels: ZonePanel[] }): ReactElement {
  return (
    <>
      {panels.map((panel, index) => (
        <View
          key={index}
          className="pointer-events-none rounded-[18px] bg-white/[0.03] px-3.5"
          style={frameStyle(panel)}
        >
          {panel.headroom >= ROOM_FOR_NAME && (
            <FloorLabel style={{ marginTop: Math.min(10, panel.headroom - ROOM_FOR_NAME) }}>
              {panel.zone}
            </FloorLabel>
          )}
        </View>
      ))}
    </>
  );
}
