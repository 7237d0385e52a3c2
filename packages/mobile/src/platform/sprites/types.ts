// The PNG files of drawn cats.

export type SpriteFiles = object;
