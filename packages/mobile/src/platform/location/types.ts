// GPS points. The pocket service decides when the receiver is on.

import type { Fix } from '@pawchime/shared/walking/track';

export interface LocationSource {
  onFix(listener: (fix: Fix) => void): void;
}
