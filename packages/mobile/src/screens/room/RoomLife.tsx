// Everything in the room that moves: the cats and the loose objects.

import type { Ambience } from '@pawchime/shared/room/ambience';
import { keepsStill } from '@pawchime/shared/room/crowd';
import { positionAt } from '@pawchime/shared/room/simulation/motion';
import { startTransition, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import type { Scene } from '../../services/roomLife/stage';
import RoomCat from './RoomCat';
import RoomObject from './RoomObject';
import { useHasPainted } from './useHasPainted';

/** Posing more than this before the first frame would hold up the opening. */
const MOST_CATS_AT_ONCE = 32;

/** Within a showing, changes render in slices, so drawing a new clip drops no frame. */
function useUnhurriedScene(): Scene | null {
  const { scene } = useServices().roomLife;
  const [shown, setShown] = useState(scene.get);
  useLayoutEffect(() => {
    setShown(scene.get());
    return scene.subscribe((next, before) => {
      if (
        !next?.isLive ||
        next.showing === before?.showing ||
        next.cats.length > MOST_CATS_AT_ONCE
      )
        startTransition(() => setShown(next));
      else setShown(next);
    });
  }, [scene]);
  return shown;
}

interface Props {
  roomId: string;
  ambience: Ambience;
  scale: number;
}

export default function RoomLife({ roomId, ambience, scale }: Props) {
  const { t } = useTranslation();
  const hint = useMemo(() => t('room.petHint'), [t]);
  const scene = useUnhurriedScene();
  const hasPainted = useHasPainted(scene?.showing ?? 0) && !!scene?.isLive;
  const cats = useStore(state => state.cats);
  if (scene?.roomId !== roomId) return null;
  const look = { ambience, scale, hasPainted };
  return (
    <>
      {scene.cats.map(view => {
        const cat = cats[view.id];
        const { depth } = positionAt(view.segment, scene.at);
        return (
          cat && (
            <RoomCat
              key={view.id}
              cat={cat}
              view={view}
              depth={depth}
              hint={hint}
              isStill={
                !hasPainted || keepsStill(view.segment, scene.cats.length)
              }
              {...look}
            />
          )
        );
      })}
      {scene.objects.map(view => (
        <RoomObject
          key={view.id}
          view={view}
          depth={positionAt(view.motion, scene.at).depth}
          isInAir={view.motion.arc > 0 && scene.at < view.motion.endAt}
          {...look}
        />
      ))}
    </>
  );
}
