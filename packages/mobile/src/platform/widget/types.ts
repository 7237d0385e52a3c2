// The home-screen widget.

export type Widget = object;
