// The screens of this area, and what each is opened with.

import ShopScreen from './ShopScreen';
import RoomsScreen from './RoomsScreen';
import DecorateScreen from './DecorateScreen';
import TapesScreen from './TapesScreen';

export type FurnishingRoutes = {
  Shop: undefined;
  Rooms: undefined;
  Decorate: { itemId?: string } | undefined;
  Tapes: undefined;
};

export const FURNISHING_SCREENS = {
  Shop: ShopScreen,
  Rooms: RoomsScreen,
  Decorate: DecorateScreen,
  Tapes: TapesScreen,
};
