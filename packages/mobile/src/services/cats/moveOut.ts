// A deleted cat's departure, and its return when that is undone.

import type { Cat } from '../../db/schema/cats';
import { companionOf, ownCats } from '../../db/selectors';
import type { State } from '../../db/state';

/** What a cat was chosen for when it left. */
interface Roles {
  wasOnWidget: boolean;
  wasCompanion: boolean;
}

export function moveOut(draft: State, cat: Cat): Roles {
  const { settings } = draft;
  const roles = {
    wasOnWidget: settings.widgetCatId === cat.id,
    wasCompanion:
      (settings.companionCatId ?? companionOf(draft)?.id) === cat.id,
  };
  if (roles.wasOnWidget) settings.widgetCatId = null;
  if (roles.wasCompanion) settings.companionCatId = null;

  const friendship = draft.streetCats[cat.streetKindId ?? ''];
  if (friendship) friendship.state = 'friend';
  delete draft.cats[cat.id];
  return roles;
}

export function moveBack(draft: State, cat: Cat, roles: Roles): void {
  const { settings } = draft;
  const friendship = draft.streetCats[cat.streetKindId ?? ''];
  if (friendship) friendship.state = 'home';

  // A friend who was invited back meanwhile is this same cat, so it takes that row.
  const invited =
    friendship &&
    ownCats(draft).find(other => other.streetKindId === friendship.id);
  const { id } = invited ?? cat;
  const roomId = draft.rooms[cat.roomId] ? cat.roomId : settings.currentRoomId;
  draft.cats[id] = { ...cat, id, roomId };

  if (roles.wasOnWidget) settings.widgetCatId ??= id;
  if (roles.wasCompanion) settings.companionCatId ??= id;
}
