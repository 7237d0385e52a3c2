// A stand-in.

import type { Widget } from '@pawchime/mobile/src/platform/widget/types';
import type { Host } from './host';

export function createWidgetStandIn(host: Host) {
  const adapter: Widget = {};
  return { adapter, host };
}
