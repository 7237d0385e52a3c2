// An item in the user's own room, with their cat trying it out.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { CAT_SIZE } from '@pawchime/shared/cats/look';
import { furnitureArt } from '@pawchime/shared/room/furniture/art';
import type {
  FurnitureKind,
  Spot,
  SpotUse,
} from '@pawchime/shared/room/furniture/types';
import { footprint } from '@pawchime/shared/room/layout';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MASCOT } from '../../../config/mascot';
import { companionOf } from '../../../db/selectors';
import { pixelScale } from '../../../helpers/pixelScale';
import { useStore } from '../../../hooks/useStore';
import { SPACE } from '../../../theme/theme';
import RoomPicture from '../RoomPicture';

/** Beside the window, where the wall is plain. */
const PLACES = {
  floor: { x: 7, y: 0 },
  rug: { x: 5, y: 0 },
  wall: { x: 7, y: -4 },
};
/** Room pixels shown round the item, and the fewest that a picture spans. */
const MARGIN = 4;
const CLOSEST_VIEW = 74;
/** Of the screen's height. */
const PICTURE_SHARE = 0.4;

const ANIMATIONS: Partial<Record<SpotUse, AnimationId>> = {
  bed: 'sleep',
  box: 'peek',
  toy: 'push',
  pushing: 'push',
  scratcher: 'scratch',
  water: 'drink',
  food: 'eat',
  plant: 'eat',
  kneading: 'knead',
};

function animationAt({ uses: [mainUse] }: Spot): AnimationId {
  return (mainUse && ANIMATIONS[mainUse]) ?? 'loaf';
}

export default memo(function ItemShowcase({ kind }: { kind: FurnitureKind }) {
  const screen = useWindowDimensions();
  const cat = useStore(companionOf) ?? MASCOT;
  const room = useStore(state => state.rooms[state.settings.currentRoomId]);
  if (!room) return null;

  const item = { id: kind.id, catalogId: kind.id, ...PLACES[kind.layer] };
  const [spot] = kind.spots;
  const { left, right, top, bottom } = footprint(item);
  const highest = Math.min(
    top + furnitureArt(kind.id).top,
    spot ? bottom - spot.lift - CAT_SIZE : top
  );
  const span = Math.max(right - left, bottom - highest) + 2 * MARGIN;
  const width = screen.width - 2 * SPACE.l;
  const height = Math.round(screen.height * PICTURE_SHARE);
  return (
    <RoomPicture
      backgroundId={room.backgroundId}
      width={width}
      height={height}
      scale={pixelScale(Math.min(width, height) / Math.max(CLOSEST_VIEW, span))}
      focus={{ x: (left + right) / 2, y: (highest + bottom) / 2 }}
      items={[item]}
      poses={spot && [{ cat, item, spot, animation: animationAt(spot) }]}
    />
  );
});
