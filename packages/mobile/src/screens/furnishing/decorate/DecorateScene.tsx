// The room without its cats: the grid, the furniture, and the item in the hand.

import { PALETTE } from '@pawchime/shared/pixels/palette';
import { OVERLAY_DEPTH, SUNBEAM_DEPTH } from '@pawchime/shared/room/depth';
import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import type { BackgroundId } from '@pawchime/shared/room/geometry';
import { footprint } from '@pawchime/shared/room/layout';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../../hooks/useStore';
import RoomBackdrop from '../../room/RoomBackdrop';
import type { RoomFrame } from '../../room/roomFrame';
import RoomItem from '../../room/RoomItem';
import { useLighting } from '../../room/useLighting';
import GridLines from './GridLines';
import ItemHandle from './ItemHandle';
import { placeOf } from './placeOf';
import type { Arranging } from './useArranging';

/** Room pixels that a dragged item rises by. */
const LIFT = 6;
// The marks lie on the room's art, so they take its palette in either theme.
const MARK = {
  free: PALETTE.leaf[1],
  blocked: PALETTE.rose[1],
  edge: PALETTE.cream[4],
};

function areaOf(item: PlacedItem, scale: number) {
  const { left, top, right, bottom } = footprint(item);
  return {
    left: (left - 1) * scale,
    top: (top - 1) * scale,
    width: (right - left + 3) * scale,
    height: (bottom - top + 3) * scale,
    borderWidth: scale,
  };
}

interface Props {
  backgroundId: BackgroundId;
  frame: RoomFrame;
  arranging: Arranging;
}

export default function DecorateScene({
  backgroundId,
  frame,
  arranging,
}: Props) {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const { items, selected, dragged, refusal } = arranging;
  const lighting = useLighting(backgroundId, items);
  const { scale } = frame;
  const isBlocked = Boolean(dragged && refusal);

  return (
    <RoomBackdrop frame={frame} lighting={lighting}>
      <GridLines
        isOnWall={
          !!selected && furnitureKind(selected.catalogId).layer === 'wall'
        }
        scale={scale}
      />
      {items.map(
        item =>
          item.id !== dragged?.id && (
            <RoomItem
              key={item.id}
              item={item}
              lighting={lighting}
              scale={scale}
            />
          )
      )}
      {selected && (
        <View
          style={[
            styles.mark,
            areaOf(selected, scale),
            { zIndex: dragged ? OVERLAY_DEPTH : SUNBEAM_DEPTH },
          ]}
        >
          <View
            style={[
              styles.tint,
              { backgroundColor: isBlocked ? MARK.blocked : MARK.free },
            ]}
          />
        </View>
      )}
      {dragged && (
        <View
          style={[
            styles.hand,
            { top: -LIFT * scale },
            isBlocked && styles.faint,
          ]}
        >
          <RoomItem item={dragged} lighting={lighting} scale={scale} />
        </View>
      )}
      {items.map(item => (
        <ItemHandle
          key={item.id}
          item={item}
          label={placeOf(item, t, language)}
          scale={scale}
          arranging={arranging}
        />
      ))}
    </RoomBackdrop>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', borderColor: MARK.edge },
  tint: { flex: 1, opacity: 0.8 },
  hand: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    zIndex: OVERLAY_DEPTH,
  },
  faint: { opacity: 0.7 },
});
