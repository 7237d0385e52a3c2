// One piece of furniture in a `RoomBackdrop`, lit and at its depth.

import { itemDepth } from '@pawchime/shared/room/depth';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import {
  litItemArt,
  type Lighting,
} from '@pawchime/shared/room/scenery/itemLight';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PixelArt from '../../components/PixelArt';

interface Props {
  item: PlacedItem;
  lighting: Lighting;
  scale: number;
  /** Shows a food dish after the meal. */
  isEmpty?: boolean;
}

export default memo(function RoomItem({
  item,
  lighting,
  scale,
  isEmpty,
}: Props) {
  const { back, front, left, top } = litItemArt(item, lighting, isEmpty);
  const depth = itemDepth(item);
  const place = [styles.layer, { left: left * scale, top: top * scale }];
  return (
    <>
      <View style={[place, { zIndex: depth.back }]}>
        <PixelArt image={back} scale={scale} />
      </View>
      {front && (
        <View style={[place, { zIndex: depth.front }]}>
          <PixelArt image={front} scale={scale} />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
