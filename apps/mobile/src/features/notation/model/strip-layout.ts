import type { Tab } from '@riffcue/music';

import { splitStaff, type StaffSegment } from './staff-segments';

const MAX_TILE_WIDTH_PX = 400;

interface StripLayout {
  tiles: StaffSegment[];
  /** The x of each tile's left edge. */
  tileXs: number[];
  /** The x of the centre of each column of the tab. */
  columnXs: number[];
  width: number;
}

/** Lays every staff of tab end to end. */
export function createStripLayout(tab: Tab): StripLayout {
  const tiles = tab.blocks.flatMap((block) =>
    block.type === 'staff' ? splitStaff(tab, block, MAX_TILE_WIDTH_PX, 'tiles') : [],
  );
  const layout: StripLayout = { tiles, tileXs: [], columnXs: [], width: 0 };
  for (const tile of tiles) {
    layout.tileXs.push(layout.width);
    layout.columnXs.push(...tile.columnXs.map((x) => x + layout.width));
    layout.width += tile.width;
  }
  return layout;
}
