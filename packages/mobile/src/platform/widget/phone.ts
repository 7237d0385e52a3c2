// The home-screen widget.

import type { Widget } from './types';

export function createPhoneWidget(): Widget {
  return {};
}
