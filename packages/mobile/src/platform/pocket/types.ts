// What keeps the app counting in a locked pocket.

export type Pocket = object;
