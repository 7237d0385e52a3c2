// Emoji and signs, which mean the same in every language.

import { attitude, hint, marker, thing, type Entry } from './entries';

export const SYMBOLS: Entry[] = [
  marker('colon', ':, =, →, 】'),
  marker('and', '&, +, /, ・, ·'),
  marker('late', '🌈, 👼, 🕊, 🪽, 🕯'),
  attitude(
    'like',
    'behind',
    '⭕, ○, ◯, ◎, ✅, ✔, ✓, 👍, ❤, ♥, ♡, 💕, 💖, 😍, 😻, 🥰, 💯'
  ),
  attitude(
    'dislike',
    'behind',
    '❌, ✖, ✕, ✗, ✘, ×, ❎, 🚫, ⛔, 👎, 🙅, 💔, 😾, 😡'
  ),
  thing('box', '📦'),
  thing('sofa', '🛋'),
  thing('window', '🪟'),
  thing('toy', '🧶'),
  thing('plant', '🪴'),
  thing('bed', '🛏'),
  thing('water', '🚰'),
  hint('sun', '☀, 🌞'),
  hint('water', '💧, 💦, 🚿, 🛁'),
  hint('plant', '🌿, 🌱'),
  hint('toy', '🧸, 🎾, 🐭, 🪶'),
  hint('heater', '🔥'),
];
