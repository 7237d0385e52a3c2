// The screens of this area, and what each is opened with.

import CompanionScreen from '../walk/CompanionScreen';
import MeetingsScreen from './MeetingsScreen';
import SouvenirScreen from './SouvenirScreen';
import StreetCatScreen from './StreetCatScreen';

export type CollectionRoutes = {
  Companion: undefined;
  Meetings: undefined;
  Souvenir: { typeId: string };
  StreetCat: { kindId: number };
};

export const COLLECTION_SCREENS = {
  Companion: CompanionScreen,
  Meetings: MeetingsScreen,
  Souvenir: SouvenirScreen,
  StreetCat: StreetCatScreen,
};
