// The 48 colours that every sprite, scene and theme draws from.
// Each ramp runs from dark to light.

export const PALETTE = {
  ink: ['#2a1f35', '#41354f', '#574b68', '#7f7596', '#a9a2b8', '#d2ccd8'],
  cream: ['#a87c74', '#d9b39c', '#f0d5b4', '#fbebcf', '#fffaf0'],
  wood: ['#4d2e38', '#74453f', '#9c6248', '#c08556', '#dca96e'],
  amber: ['#964430', '#d46f35', '#f29b42', '#ffc06a', '#ffe391'],
  rose: ['#8a3a4d', '#c4524f', '#e57f6e', '#f7aa9f', '#fdd0bd'],
  leaf: ['#2f5249', '#47794f', '#72a35b', '#a9c86e'],
  straw: ['#8b8a56', '#ba9768', '#d8b77c', '#e2c488', '#fce4a2', '#fff0ba'],
  teal: ['#30436a', '#426a88', '#5a90a0', '#80b7b4', '#b0d8c8'],
  sky: ['#8ccbea', '#c3e8f2'],
  night: ['#24254b', '#373868', '#49477c', '#555389', '#865c78'],
} as const;
