// Everything in the room that moves: the cats and the loose objects.

import type { Ambience } from '@pawchime/shared/room/ambience';
import { positionAt } from '@pawchime/shared/room/simulation/motion';
import { useServices } from '../../context/ServicesContext';
import { useSignal, useStore } from '../../hooks/useStore';
import RoomCat from './RoomCat';
import RoomObject from './RoomObject';

interface Props {
  roomId: string;
  ambience: Ambience;
  scale: number;
}

export default function RoomLife({ roomId, ...look }: Props) {
  const scene = useSignal(useServices().roomLife.scene);
  const cats = useStore(state => state.cats);
  if (scene?.roomId !== roomId) return null;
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
