// The cells in view under their grid lines.

import { BOARD_COLORS, drawingImage } from '@pawchime/shared/cats/drawing';
import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { tracePaths } from '@pawchime/shared/pixels/paths';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useSignal } from '../../hooks/useStore';
import type { Board } from './board';

function linesEvery(cells: number): string {
  return Array.from(
    { length: CAT_SIZE / cells + 1 },
    (_, line) => `M${line * cells} 0v${CAT_SIZE}M0 ${line * cells}h${CAT_SIZE}`
  ).join('');
}

const GRIDS = [linesEvery(1), linesEvery(8)];
const MIRROR_LINE = `M${CAT_SIZE / 2} 0v${CAT_SIZE}`;

interface RowProps {
  y: number;
  before: string;
  after: string;
}

const StrokeRow = memo(function StrokeRow({ y, before, after }: RowProps) {
  const { colors } = useTheme();
  let outline = '';
  let paint = '';
  for (let x = 0; x < CAT_SIZE; x++) {
    if (after[x] === before[x]) continue;
    outline += `M${x} ${y}h1v1h-1z`;
    paint = after.charAt(x);
  }
  const fill = BOARD_COLORS[parseInt(paint, 16)] ?? colors.progressTrack;
  return <Path d={outline} fill={fill} />;
});

/** The cells that the finger has changed. A move renders only the rows it crossed. */
function Stroke({ board }: { board: Board }) {
  const { drawing } = useSignal(board.history);
  const stroke = useSignal(board.stroke) ?? drawing;
  return Array.from({ length: CAT_SIZE }, (_, y) => {
    const rowOf = (cells: string) =>
      cells.slice(y * CAT_SIZE, (y + 1) * CAT_SIZE);
    const row = { y, before: rowOf(drawing), after: rowOf(stroke) };
    return row.after !== row.before && <StrokeRow key={y} {...row} />;
  });
}

/** Its own picture, so that a stroke repaints neither the cells nor the grid. */
function Layer(props: { viewBox: string; children: ReactNode }) {
  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%" {...props} />
    </View>
  );
}

interface Props {
  board: Board;
  size: number;
}

export default function BoardCells({ board, size }: Props) {
  const { colors } = useTheme();
  const { drawing } = useSignal(board.history);
  const isMirrored = useSignal(board.isMirrored);
  const { x, y, span } = useSignal(board.viewport);
  const point = span / size;
  const viewBox = `${x} ${y} ${span} ${span}`;
  return (
    <>
      <Layer viewBox={viewBox}>
        {tracePaths(drawingImage(drawing)).map(path => (
          <Path key={path.fill} {...path} />
        ))}
      </Layer>
      <Layer viewBox={viewBox}>
        <Stroke board={board} />
      </Layer>
      <Layer viewBox={viewBox}>
        {GRIDS.map(lines => (
          <Path
            key={lines}
            d={lines}
            fill="none"
            stroke={colors.scrim}
            strokeOpacity={0.4}
            strokeWidth={point / 2}
          />
        ))}
        {isMirrored && (
          <Path
            d={MIRROR_LINE}
            stroke={colors.danger}
            strokeWidth={2 * point}
          />
        )}
      </Layer>
    </>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    backfaceVisibility: 'hidden',
    pointerEvents: 'none',
  },
});
