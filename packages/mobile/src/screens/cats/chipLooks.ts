// The words and colour of a personality chip.

import type { Chip } from '@pawchime/shared/personality/corrections';
import type { Personality } from '@pawchime/shared/personality/types';
import type { TFunction } from 'i18next';
import type { ThemeColor } from '../../theme/theme';

/** Such as "Loves sunbathing (morning)". */
export function chipLabel(
  chip: Chip,
  { habitTimes }: Personality,
  t: TFunction
): string {
  if (chip.kind === 'trait')
    return t(`personality.${chip.trait}_${chip.level}`);
  if (chip.kind === 'activeAt') return t(`personality.active_${chip.dayPart}`);

  const label = t(`personality.${chip.kind}`, {
    interest: t(`personality.${chip.interest}`),
  });
  const times = habitTimes[chip.interest]
    ?.map(part => t(`personality.${part}`))
    .join(t('personality.separator'));
  return times ? t('personality.timed', { chip: label, times }) : label;
}

export function chipFill({ kind }: Chip): ThemeColor {
  return kind === 'dislikes' ? 'dangerSurface' : 'progressTrack';
}
