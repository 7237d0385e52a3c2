// The cells in view under their grid lines.

import { drawingImage } from '@pawchime/shared/cats/drawing';
import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { CLEAR, colorOf, type PixelImage } from '@pawchime/shared/pixels/image';
import { tracePaths } from '@pawchime/shared/pixels/paths';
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

function pathsOf(image: PixelImage) {
  return tracePaths(image).map(path => <Path key={path.fill} {...path} />);
}

/** Only the cells that the finger has changed, so a stroke renders one path. */
function Stroke({ board }: { board: Board }) {
  const { colors } = useTheme();
  const { drawing } = useSignal(board.history);
  const stroke = useSignal(board.stroke);
  if (!stroke) return null;

  const erased = colorOf(colors.progressTrack);
  const image = drawingImage(stroke);
  const pixels = image.pixels.map((color, cell) =>
    stroke[cell] === drawing[cell] ? CLEAR : color || erased
  );
  return pathsOf({ ...image, pixels });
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
  return (
    <View style={styles.cells}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${span} ${span}`}>
        {pathsOf(drawingImage(drawing))}
        <Stroke board={board} />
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
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flex: 1, pointerEvents: 'none' },
});
