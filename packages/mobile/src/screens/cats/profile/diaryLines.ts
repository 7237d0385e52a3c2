// A cat's diary as sentences, one for each part of the day so far.

import type { DayPart } from '@pawchime/shared/personality/types';
import type { DiaryEntry } from '@pawchime/shared/room/diary';
import type { TFunction } from 'i18next';

/** `nameOf` gives nothing for a cat that has since left. */
export function diaryLines(
  entries: readonly DiaryEntry[],
  nameOf: (catId: string) => string | undefined,
  t: TFunction
): string[] {
  const parts: { dayPart: DayPart; doings: string[] }[] = [];
  for (const { dayPart, behaviourId, partnerId } of entries) {
    if (parts.at(-1)?.dayPart !== dayPart) parts.push({ dayPart, doings: [] });
    const doing = t(`room.doing_${behaviourId}`);
    const name = partnerId && nameOf(partnerId);
    parts
      .at(-1)
      ?.doings.push(name ? t('cats.diaryTogether', { doing, name }) : doing);
  }

  return parts.map(({ dayPart, doings }, index) => {
    // A day has a night at each end.
    const when = dayPart === 'night' && index === 0 ? 'smallHours' : dayPart;
    return t(`cats.diary_${when}`, {
      doings: doings.join(t('cats.diaryThen')),
    });
  });
}
