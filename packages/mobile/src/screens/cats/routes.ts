// The screens of this area, and what each is opened with.

import CatStudioScreen from './CatStudioScreen';
import CatEditorScreen from './CatEditorScreen';
import CatProfileScreen from './CatProfileScreen';

export type CatRoutes = {
  CatStudio: undefined;
  CatEditor: { catId?: string } | undefined;
  CatProfile: { catId: string };
};

export const CAT_SCREENS = {
  CatStudio: CatStudioScreen,
  CatEditor: CatEditorScreen,
  CatProfile: CatProfileScreen,
};
