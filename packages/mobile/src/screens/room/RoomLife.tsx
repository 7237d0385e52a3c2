// Everything in the room that moves: the cats and the loose objects.

import type { Ambience } from '@pawchime/shared/room/ambience';
import { keepsStill } from '@pawchime/shared/room/crowd';
import {
  positionAt,
  type Motion,
} from '@pawchime/shared/room/simulation/motion';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../hooks/useStore';
import type { Scene } from '../../services/roomLife/stage';
import RoomCat from './RoomCat';
import RoomObject from './RoomObject';
import { useHasPainted } from './useHasPainted';
import { useScene } from './useScene';

const whole = (scene: Scene) => scene;

interface Props {
  roomId: string;
  ambience: Ambience;
  scale: number;
}

export default function RoomLife({ roomId, ambience, scale }: Props) {
  const { t } = useTranslation();
  const hint = useMemo(() => t('room.petHint'), [t]);
  const scene = useScene(whole);
  const hasPainted = useHasPainted(scene?.showing ?? 0);
  const cats = useStore(state => state.cats);
  if (scene?.roomId !== roomId) return null;

  const views = new Map(scene.cats.map(view => [view.id, view]));
  const placing = (motion: Motion) => ({
    ambience,
    scale,
    depth: positionAt(motion, scene.at).depth,
    isUnderWay: motion.from !== motion.to && scene.isLive && hasPainted,
  });
  return (
    <>
      {Object.values(cats).map(cat => {
        const view = views.get(cat.id);
        return (
          view && (
            <RoomCat
              key={cat.id}
              cat={cat}
              view={view}
              hint={hint}
              isStill={keepsStill(view.segment, views.size)}
              {...placing(view.segment)}
            />
          )
        );
      })}
      {scene.objects.map(view => (
        <RoomObject
          key={view.id}
          view={view}
          isInAir={view.motion.arc > 0 && scene.at < view.motion.endAt}
          {...placing(view.motion)}
        />
      ))}
    </>
  );
}
