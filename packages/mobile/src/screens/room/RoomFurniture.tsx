// The room's furniture. Its food bowls empty, and a tap fills them.

import { itemDepth } from '@pawchime/shared/room/depth';
import { holdsFood } from '@pawchime/shared/room/furniture/catalog';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import { footprint } from '@pawchime/shared/room/layout';
import type { Lighting } from '@pawchime/shared/room/scenery/itemLight';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useSignal } from '../../hooks/useStore';
import type { Scene } from '../../services/roomLife/stage';
import RoomItem from './RoomItem';
import TapSpot from './TapSpot';
import { useScene } from './useScene';

const showsFood = (scene: Scene) => scene.hasFood;

interface Props {
  items: readonly PlacedItem[];
  lighting: Lighting;
  scale: number;
}

export default function RoomFurniture({ items, lighting, scale }: Props) {
  const { t } = useTranslation();
  const { roomLife } = useServices();
  const hasFood = useScene(showsFood) ?? true;
  const isServing = useSignal(roomLife.serving) !== null;
  return items.map(item => {
    const isBowl = holdsFood(item.catalogId);
    const { left, right, bottom } = footprint(item);
    return (
      <Fragment key={item.id}>
        <RoomItem
          item={item}
          lighting={lighting}
          scale={scale}
          isEmpty={isBowl && !hasFood}
        />
        {isBowl && (
          <TapSpot
            label={t('room.fillBowl')}
            foot={{ x: (left + right) / 2, y: bottom }}
            depth={itemDepth(item).back}
            scale={scale}
            sparkles={isServing}
            onPress={roomLife.fillBowls}
          />
        )}
      </Fragment>
    );
  });
}
