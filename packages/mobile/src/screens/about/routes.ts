// The screens of this area, and what each is opened with.

import AboutScreen from './AboutScreen';

export type AboutRoutes = {
  About: undefined;
};

export const ABOUT_SCREENS = {
  About: AboutScreen,
};
