// The units that distances are shown and typed in.

export const UNITS = ['km', 'mi'] as const;

export type Units = (typeof UNITS)[number];

export const METERS_IN: Record<Units, number> = { km: 1000, mi: 1609.344 };
