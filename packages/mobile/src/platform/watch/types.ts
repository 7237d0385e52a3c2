// The watch link and the phone's haptics.

export type Wrist = object;
