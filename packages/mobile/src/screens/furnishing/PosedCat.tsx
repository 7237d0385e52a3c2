// A cat at one of an item's spots, for a picture in which nothing is simulated.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { CAT_SIZE, type CatAppearance } from '@pawchime/shared/cats/look';
import { spotDepth } from '@pawchime/shared/room/depth';
import type { PlacedItem, Spot } from '@pawchime/shared/room/furniture/types';
import { footprint } from '@pawchime/shared/room/layout';
import { StyleSheet, View } from 'react-native';
import CatSprite from '../../components/CatSprite';

export interface Pose {
  cat: CatAppearance;
  item: PlacedItem;
  spot: Spot;
  /** Without one, the cat sits still. */
  animation?: AnimationId;
}

export default function PosedCat({
  pose,
  scale,
}: {
  pose: Pose;
  scale: number;
}) {
  const { cat, item, spot, animation } = pose;
  const { left, bottom } = footprint(item);
  return (
    <View
      style={[
        styles.cat,
        {
          left: (left + spot.x - CAT_SIZE / 2) * scale,
          top: (bottom - spot.lift - CAT_SIZE) * scale,
          zIndex: spotDepth(item, spot),
        },
      ]}
    >
      <CatSprite
        cat={cat}
        scale={scale}
        animation={animation}
        facing={spot.x < 0 ? 'right' : 'left'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ cat: { position: 'absolute' } });
