// The invisible place where an item is tapped or picked up.

import { OVERLAY_DEPTH } from '@pawchime/shared/room/depth';
import { furnitureArt } from '@pawchime/shared/room/furniture/art';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import { CELL, ROOM_HEIGHT, ROOM_WIDTH } from '@pawchime/shared/room/geometry';
import { footprint } from '@pawchime/shared/room/layout';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import Touchable from '../../../components/Touchable';
import { movedBy } from '../../../services/rooms/placing';
import { TOUCH_TARGET } from '../../../theme/theme';
import type { Arranging } from './useArranging';

/** Points. The distance before a pan starts is lost, so it is kept short. */
const DRAG_STARTS_AFTER = 4;

interface Props {
  item: PlacedItem;
  label: string;
  scale: number;
  arranging: Arranging;
}

function reachOf(item: PlacedItem, scale: number) {
  const { back, left, top } = furnitureArt(item.catalogId);
  const base = footprint(item);
  const width = Math.max(TOUCH_TARGET, back.width * scale);
  const height = Math.max(TOUCH_TARGET, back.height * scale);
  return {
    left: (base.left + left + back.width / 2) * scale - width / 2,
    top: (base.top + top + back.height / 2) * scale - height / 2,
    width,
    height,
    // The smaller is on top, so that a bowl behind a sofa can still be reached.
    zIndex: OVERLAY_DEPTH + ROOM_WIDTH * ROOM_HEIGHT - back.width * back.height,
  };
}

export default function ItemHandle({ item, label, scale, arranging }: Props) {
  const underFinger = ({
    translationX,
    translationY,
  }: PanGestureHandlerEventPayload) =>
    movedBy(item, {
      x: translationX / scale / CELL,
      y: translationY / scale / CELL,
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_STARTS_AFTER)
    .onUpdate(event => arranging.drag(underFinger(event)))
    .onEnd((event, isReleased) =>
      isReleased ? arranging.drop(underFinger(event)) : arranging.cancelDrag()
    );

  return (
    <GestureDetector gesture={pan}>
      <View style={[styles.handle, reachOf(item, scale)]}>
        <Touchable
          role="radio"
          label={label}
          aria-checked={item.id === arranging.selected?.id}
          onPress={() => arranging.select(item.id)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ handle: { position: 'absolute' } });
