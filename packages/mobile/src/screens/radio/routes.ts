// The screens of this area, and what each is opened with.

import DevicesScreen from './DevicesScreen';
import NearbyScreen from './NearbyScreen';

export type RadioRoutes = {
  Devices: undefined;
  Nearby: undefined;
};

export const RADIO_SCREENS = {
  Devices: DevicesScreen,
  Nearby: NearbyScreen,
};
