// The squares that furniture snaps to, on the floor or on the wall.

import { createImage, type PixelImage } from '@pawchime/shared/pixels/image';
import { PALETTE } from '@pawchime/shared/pixels/palette';
import { rect } from '@pawchime/shared/pixels/shapes';
import {
  CELL,
  FLOOR_TOP,
  GRID_ROWS,
  ROOM_WIDTH,
} from '@pawchime/shared/room/geometry';
import { WALL_ROWS } from '@pawchime/shared/room/layout';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import PixelArt from '../../../components/PixelArt';

function drawGrid(rows: number): PixelImage {
  const grid = createImage(ROOM_WIDTH + 1, rows * CELL + 1);
  const white = PALETTE.cream[4];
  for (let x = 0; x < grid.width; x += CELL)
    rect(grid, x, 0, 1, grid.height, white);
  for (let y = 0; y < grid.height; y += CELL)
    rect(grid, 0, y, grid.width, 1, white);
  return grid;
}

export default function GridLines({
  isOnWall,
  scale,
}: {
  isOnWall: boolean;
  scale: number;
}) {
  const grid = useMemo(
    () => drawGrid(isOnWall ? WALL_ROWS : GRID_ROWS),
    [isOnWall]
  );
  const top = isOnWall ? FLOOR_TOP - WALL_ROWS * CELL : FLOOR_TOP;
  return (
    <View style={[styles.grid, { top: top * scale }]}>
      <PixelArt image={grid} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', opacity: 0.33 },
});
