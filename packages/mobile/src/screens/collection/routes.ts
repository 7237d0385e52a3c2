// The screens of this area, and what each is opened with.

import MeetingsScreen from './MeetingsScreen';
import StreetCatScreen from './StreetCatScreen';

export type CollectionRoutes = {
  Meetings: undefined;
  StreetCat: { kindId: number };
};

export const COLLECTION_SCREENS = {
  Meetings: MeetingsScreen,
  StreetCat: StreetCatScreen,
};
