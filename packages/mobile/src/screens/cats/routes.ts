// The screens of this area, and what each is opened with.

import type { CatAppearance } from '@pawchime/shared/cats/look';
import PixelBoardScreen from '../board/PixelBoardScreen';
import CatStudioScreen from './CatStudioScreen';
import CatEditorScreen from './editor/CatEditorScreen';
import CatProfileScreen from './profile/CatProfileScreen';

/** What the Pixel Board hands back: the cells, and their capture in base64. */
export interface Drawn {
  drawing: string;
  png: string;
}

export type CatRoutes = {
  CatStudio: undefined;
  CatEditor: { catId?: string; drawn?: Drawn; tab?: 'personality' } | undefined;
  CatProfile: { catId: string };
  PixelBoard: { cat: CatAppearance };
};

export const CAT_SCREENS = {
  CatStudio: CatStudioScreen,
  CatEditor: CatEditorScreen,
  CatProfile: CatProfileScreen,
  PixelBoard: PixelBoardScreen,
};
