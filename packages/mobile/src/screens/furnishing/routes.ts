// The screens of this area, and what each is opened with.

import DecorateScreen from './decorate/DecorateScreen';
import MoveCatsScreen from './rooms/MoveCatsScreen';
import RoomEditorScreen from './rooms/RoomEditorScreen';
import RoomsScreen from './rooms/RoomsScreen';
import ShopItemScreen from './shop/ShopItemScreen';
import ShopScreen from './shop/ShopScreen';
import TapesScreen from './tapes/TapesScreen';

export type FurnishingRoutes = {
  Shop: undefined;
  ShopItem: { catalogId: string };
  Rooms: undefined;
  RoomEditor: { roomId: string } | undefined;
  MoveCats: undefined;
  Decorate: { itemId?: string } | undefined;
  Tapes: undefined;
};

export const FURNISHING_SCREENS = {
  Shop: ShopScreen,
  ShopItem: ShopItemScreen,
  Rooms: RoomsScreen,
  RoomEditor: RoomEditorScreen,
  MoveCats: MoveCatsScreen,
  Decorate: DecorateScreen,
  Tapes: TapesScreen,
};
