// Quarters and meetings when no watch has buzzed: the phone's own motor while
// the app is open, and otherwise a notification, which a watch mirrors.

import { amountLeft } from '@pawchime/shared/alarms/alarm';
import { REST_BETWEEN_CUES_MS } from '@pawchime/shared/watch/protocol';
import type { Meeting } from '../../db/schema/encounters';
import { openWalk } from '../../db/selectors';
import type { Core } from '../core/core';
import type {
  EncounterService,
  MeetingAnswer,
} from '../encounters/encounterService';
import { meetingType, waitingMeetings } from '../encounters/meetings';
import { answersLeft, meetingWords } from './meetingWords';
import { followedAlarm, rhythmOf, type Moment } from './moments';

const MEETING = 'meeting';
const QUARTER = 'quarter';

// Each set of buttons has its own id, so taking one down cannot race the next.
function noteId({ id }: Meeting, answers: MeetingAnswer[]): string {
  return [MEETING, id, ...answers].join(':');
}

export function createFallback(core: Core & { encounters: EncounterService }) {
  const { store, notifications, platform, run, t } = core;

  function postMeeting(meeting: Meeting, answer?: MeetingAnswer) {
    const answers = answersLeft(store.get(), meeting.id);
    return notifications.post({
      id: noteId(meeting, answers),
      channel: 'meeting',
      ...meetingWords(t, store.get(), meeting, answer),
      actions: answers.map(id => ({ id, title: t(`street.${id}`) })),
    });
  }

  /** The watch may have taken some seconds to fail, so check that it is still news. */
  async function post(moment: Moment): Promise<void> {
    const state = store.get();
    if (moment.type === 'meeting' && state.meetings[moment.meeting.id])
      await postMeeting(moment.meeting);
    if (moment.type === 'quarter' && followedAlarm(state) === moment.alarm) {
      const { alarm, quarter } = moment;
      const format = core.format();
      const left = format.amount(alarm.type, amountLeft(alarm, state.odometer));
      await notifications.post({
        id: QUARTER,
        channel: 'quarter',
        title: t(`watch.quarter${quarter}`),
        body: `${format.alarmName(alarm)} · ${t('alarms.toGo', { amount: left })}`,
      });
    }
  }

  function buzz(moments: Moment[]): void {
    const beats = moments
      .map(rhythmOf)
      .flatMap(rhythm =>
        rhythm.map((beat, index) =>
          index < rhythm.length - 1
            ? beat
            : { ...beat, gapMs: REST_BETWEEN_CUES_MS }
        )
      );
    if (beats.length > 0) platform.wrist.buzzPhone(beats);
  }

  store.subscribe((state, before) => {
    if (state.meetings !== before.meetings) {
      for (const meeting of waitingMeetings(before)) {
        const id = noteId(meeting, answersLeft(before, meeting.id));
        if (id !== noteId(meeting, answersLeft(state, meeting.id)))
          run(notifications.cancel(id));
      }
    }
    if (state.alarms !== before.alarms) {
      const followed = followedAlarm(before);
      if (followed && state.alarms[followed.id]?.state !== 'armed')
        run(notifications.cancel(QUARTER));
    }
  });

  notifications.handle(MEETING, async (action, [id = '']) => {
    const state = store.get();
    const meeting = state.meetings[id];
    if (!meeting) return;
    if (action === 'open')
      return core.requestedScreen.set(openWalk(state) ? 'Walk' : 'Meetings');
    const answer = answersLeft(state, meeting.id).find(each => each === action);
    if (!answer) return;
    await core.encounters.answer(meeting.id, answer);

    // A pressed notification is gone, so offer the other care in a new one.
    const hasMovedHome =
      answer !== 'pickUp' && meetingType(store.get(), meeting) === 'gift';
    if (hasMovedHome || store.get().meetings[id])
      await postMeeting(meeting, answer);
  });

  /** An arrival needs nothing here, as its alarm rings on the phone anyway. */
  return function fallBack(moments: Moment[]): void {
    const due = moments.filter(
      ({ type }) => type === 'quarter' || type === 'meeting'
    );
    if (platform.system.isOpen.get()) buzz(due);
    else due.forEach(moment => run(post(moment)));
  };
}
