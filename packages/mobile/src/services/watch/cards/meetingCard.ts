// A street cat or a souvenir, and what it does once it is answered.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import {
  chaptersTold,
  type Care,
} from '@pawchime/shared/encounters/friendship';
import { souvenirType } from '@pawchime/shared/encounters/souvenirs/catalog';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import { RINGS } from '@pawchime/shared/watch/colors';
import {
  catPicture,
  rhythmPicture,
  souvenirPicture,
  type Picture,
} from '@pawchime/shared/watch/pictures';
import type { WatchCard } from '@pawchime/shared/watch/protocol';
import type { Meeting } from '../../../db/schema/encounters';
import { streetCatAppearance } from '../../encounters/collection';
import type { MeetingAnswer } from '../../encounters/encounterService';
import { meetingType } from '../../encounters/meetings';
import { button } from '../actions';
import { answersLeft, meetingWords } from '../meetingWords';
import type { Easel } from './easel';

type Scenery = Pick<WatchCard, 'dial' | 'footnote' | 'menu'>;

function souvenirScenery({ state, show }: Easel, meeting: Meeting): Scenery {
  const { language } = state.settings;
  const souvenir = souvenirType(meeting.souvenirTypeId);
  const spriteId = show(souvenirPicture(meeting.souvenirTypeId));
  return {
    dial: { ...RINGS.gold, spriteId, label: souvenir.names[language] },
    footnote: souvenir.notes[language],
    menu: [],
  };
}

function catScenery(
  { state, t, show }: Easel,
  meeting: Meeting,
  kindId: number,
  care?: Care
): Scenery {
  const kind = streetCatKind(kindId);
  const cat = streetCatAppearance(state, kindId);
  const percent = state.streetCats[kindId]?.familiarity ?? 0;
  const pleased = (animation: AnimationId) =>
    catPicture(cat, animation, { effect: 'hearts' });

  function picture(): Picture {
    if (meetingType(state, meeting) === 'gift')
      return care
        ? pleased('walk')
        : catPicture(cat, 'sit', { giftId: meeting.souvenirTypeId });
    const reactions = {
      feed: pleased(kind.fedAnimation),
      pet: pleased(kind.pettedAnimation),
    };
    // Listed early, so that the watch has them by the time of the tap.
    Object.values(reactions).forEach(show);
    return care ? reactions[care] : catPicture(cat, kind.idleAnimation);
  }

  const story = kind.story[state.settings.language];
  return {
    dial: {
      ...RINGS.friendship,
      spriteId: show(picture()),
      percent,
      label: `${t('street.familiarity')} ${percent}%`,
    },
    footnote: care && story[chaptersTold(percent) - 1],
    menu: [
      button(t('watch.replay'), ['replay', meeting.id], {
        spriteId: show(rhythmPicture(kind.signature)),
      }),
    ],
  };
}

/** `answer` is the one just given. The meeting may have ended with it. */
export function meetingCard(
  easel: Easel,
  meeting: Meeting,
  answer?: MeetingAnswer
): WatchCard {
  const { state, t } = easel;
  const { title, body } = meetingWords(t, state, meeting, answer);
  const { menu, ...scenery } =
    meeting.kindId === null || answer === 'pickUp'
      ? souvenirScenery(easel, meeting)
      : catScenery(easel, meeting, meeting.kindId, answer);
  const choices = answersLeft(state, meeting.id).map(each =>
    button(t(`street.${each}`), [each, meeting.id], { isMain: true })
  );
  const isOver = choices.length === 0;

  return {
    id: `meeting:${meeting.id}`,
    title,
    ...scenery,
    // A line above two buttons would push them off a round or small screen.
    ...(choices.length > 1 ? { footnote: body } : { detail: body }),
    choices: isOver ? [button(t('common.done'), ['back'])] : choices,
    menu: isOver ? [] : [...menu, button(t('street.later'), ['back'])],
  };
}
