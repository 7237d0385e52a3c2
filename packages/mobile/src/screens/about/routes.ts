// The screens of this area, and what each is opened with.

import AboutScreen from './AboutScreen';
import LicencesScreen from './LicencesScreen';

export type AboutRoutes = {
  About: undefined;
  Licences: undefined;
};

export const ABOUT_SCREENS = {
  About: AboutScreen,
  Licences: LicencesScreen,
};
