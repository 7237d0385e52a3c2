// The phone's own language model.

export type SpeechModel = object;
