// Bluetooth Low Energy.

export type Radio = object;
