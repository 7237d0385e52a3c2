// Applies a tap from the watch exactly once: its id is saved in the same
// transaction as what it changes.

import { decode, type Command } from '@pawchime/shared/watch/protocol';
import { finishedWalks, openWalk } from '../../db/selectors';
import type { State } from '../../db/state';
import type { AlarmService } from '../alarms/alarmService';
import type { Core } from '../core/core';
import { Refusal } from '../core/refusal';
import type { EncounterService } from '../encounters/encounterService';
import { meetingType } from '../encounters/meetings';
import { WALK_CLOSES_AFTER_MS } from '../walking/credit';
import type { SourceService } from '../walking/sourceService';
import type { WalkService } from '../walking/walkService';
import { actionSchema, type Action } from './actions';
import { catsAtHome } from './cards/catsCard';
import type { Cues } from './cues';
import type { Focus } from './focus';
import { answersLeft } from './meetingWords';

// Several times what a watch can have in flight.
const REMEMBERED_COMMANDS = 200;

const CHANGES_COUNTING: Action[0][] = ['start', 'end', 'dismiss', 'again'];

export type CommandServices = Core & {
  sources: SourceService;
  alarms: AlarmService;
  walks: WalkService;
  encounters: EncounterService;
};

function record(draft: State, id: string): void {
  draft.watchCommands[id] = { id };
  const ids = Object.keys(draft.watchCommands);
  for (const old of ids.slice(0, -REMEMBERED_COMMANDS))
    delete draft.watchCommands[old];
}

export function createCommands(
  services: CommandServices,
  focus: Focus,
  cues: Cues
) {
  const { store, clock, sources, alarms, walks, encounters } = services;

  function act(draft: State, action: Action, tappedAt: number): void {
    switch (action[0]) {
      case 'start': {
        const isRecent = clock.now() - tappedAt < WALK_CLOSES_AFTER_MS;
        const isNext = (finishedWalks(draft)[0]?.id ?? '') === action[1];
        if (isRecent && isNext) walks.startIn(draft);
        return;
      }
      case 'end':
        if (openWalk(draft)?.id === action[1]) walks.endIn(draft);
        return;
      case 'choose':
        if (catsAtHome(draft).some(cat => cat.id === action[1]))
          draft.settings.companionCatId = action[1];
        return;
      case 'follow':
        draft.watchAlarm = { [action[1]]: { id: action[1] } };
        return;
      case 'dismiss':
      case 'again':
      case 'stop': {
        const [answer, id, round] = action;
        return alarms.answerIn(draft, { id, round }, answer);
      }
      case 'feed':
      case 'pet':
      case 'pickUp':
        return encounters.answerIn(draft, action[1], action[0]);
    }
  }

  function showOutcome(action: Action, before: State): void {
    switch (action[0]) {
      case 'start':
      case 'choose':
      case 'back':
        return focus.set(null);
      case 'end':
        return focus.set({ type: 'summary', walkId: action[1] });
      case 'cats':
        return focus.set({ type: 'cats', page: action[1] });
      case 'meet':
      case 'replay': {
        const meeting = before.meetings[action[1]];
        if (!meeting) return;
        if (action[0] === 'meet')
          return focus.set({ type: 'meeting', meeting });
        return cues.offer([{ type: 'replay', meeting }]);
      }
      case 'feed':
      case 'pet':
      case 'pickUp': {
        const [answer, id] = action;
        const meeting = before.meetings[id];
        if (!meeting || !answersLeft(before, id).includes(answer)) return;
        const state = store.get();
        const isOver =
          !state.meetings[id] &&
          meetingType(state, meeting) === meetingType(before, meeting);
        const stay = isOver ? 'briefly' : 'awhile';
        return focus.set({ type: 'meeting', meeting, answer }, stay);
      }
    }
  }

  /** Resolves once the command needs no resending. */
  return async function apply({ id, tappedAt, ...command }: Command) {
    const action = decode(actionSchema, command.action);
    const before = store.get();
    if (!action || before.watchCommands[id]) return;
    const save = CHANGES_COUNTING.includes(action[0])
      ? sources.afterPendingSteps
      : store.update;
    try {
      await save(draft => {
        act(draft, action, tappedAt);
        record(draft, id);
      });
      showOutcome(action, before);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await store.update(draft => record(draft, id));
      focus.set({ type: 'refusal', reason: services.notices.explain(error) });
    }
  };
}
