// What a meeting says and offers, on the watch and in a notification alike.

import { souvenirType } from '@pawchime/shared/encounters/souvenirs/catalog';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import type { TFunction } from 'i18next';
import type { Meeting } from '../../db/schema/encounters';
import type { State } from '../../db/state';
import type { MeetingAnswer } from '../encounters/encounterService';
import { meetingType } from '../encounters/meetings';

export function answersLeft(state: State, meetingId: number): MeetingAnswer[] {
  const meeting = state.meetings[meetingId];
  if (!meeting) return [];
  if (meetingType(state, meeting) !== 'stranger') return ['pickUp'];
  if (meeting.isFed) return ['pet'];
  return meeting.isPetted ? ['feed'] : ['feed', 'pet'];
}

/** `answer` is the one just given, which the cat replies to. */
export function meetingWords(
  t: TFunction,
  state: State,
  meeting: Meeting,
  answer?: MeetingAnswer
): { title: string; body: string } {
  const { language } = state.settings;
  const souvenir = souvenirType(meeting.souvenirTypeId).names[language];
  if (answer === 'pickUp') return { title: souvenir, body: t('watch.kept') };
  if (meeting.kindId === null)
    return { title: souvenir, body: t('watch.found') };

  const kind = streetCatKind(meeting.kindId);
  const title = kind.names[language];
  if (meetingType(state, meeting) === 'gift') {
    const body = answer ? t('watch.comingHome') : t('watch.gift', { souvenir });
    return { title, body };
  }
  if (answer) {
    const line = answer === 'feed' ? kind.fedLine : kind.pettedLine;
    return { title, body: line[language] };
  }
  const isNew = state.streetCats[kind.id]?.metCount === 1;
  return { title, body: t(isNew ? 'watch.newCat' : 'watch.metAgain') };
}
