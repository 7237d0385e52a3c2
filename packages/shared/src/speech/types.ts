// What a cat's speech depends on, whether it is canned or comes from a model.

import type { DayPart, Interest, Personality } from '../personality/types';
import type { Temperature } from '../room/ambience';
import type { Language } from '../text/language';

export type SpeechActivity =
  Interest | 'sleep' | 'eat' | 'sprawl' | 'friend' | 'greeting' | 'idle';

export interface SpeechContext {
  language: Language;
  personality: Personality;
  activity: SpeechActivity;
  /** 0 to 100. */
  mood: number;
  temperature: Temperature;
  dayPart: DayPart;
  stepsToday: number;
  justWalked: boolean;
  isAngel: boolean;
  isVisitor: boolean;
}

/** What the on-device model is told. The two texts are as the keeper wrote. */
export interface SpeechRequest {
  language: Language;
  personality: string;
  habits: string;
  isAngel: boolean;
  items: readonly { id: string; name: string }[];
}

export interface SpeechReply {
  line: string;
  /** The item that the cat goes to next. */
  itemId: string;
}
