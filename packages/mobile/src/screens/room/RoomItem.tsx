// One piece of furniture in a `RoomBackdrop`, lit and at its depth.

import { itemDepth } from '@pawchime/shared/room/depth';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import {
  litItemArt,
  type Lighting,
} from '@pawchime/shared/room/scenery/itemLight';
import { memo } from 'react';
import PixelArt from '../../components/PixelArt';
import { placedAt } from './placedAt';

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
  const corner = { x: left, y: top };
  return (
    <>
      <PixelArt
        image={back}
        scale={scale}
        style={placedAt(corner, scale, depth.back)}
      />
      {front && (
        <PixelArt
          image={front}
          scale={scale}
          style={placedAt(corner, scale, depth.front)}
        />
      )}
    </>
  );
});
