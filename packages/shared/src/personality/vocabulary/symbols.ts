// Emoji and signs, which mean the same in every language.

import { hint, marker, sign, thing, topic, type Entry } from './entries';

export const SYMBOLS: Entry[] = [
  marker('colon', ':, =, →, 】'),
  marker('and', '&, +, /, ・, ·'),
  marker('late', '🌈, 👼, 🕊, 🪽, 🕯'),
  sign(
    'like',
    '⭕, 〇, √, ☑, 🆗, 👌, 🩷, 💗, ○, ◯, ◎, ✅, ✔, ✓, 👍, ❤, ♥, ♡, 💕, 💖, 😍, 😻, 🥰, 💯'
  ),
  sign(
    'dislike',
    '❌, ☒, ╳, 🆖, 🙀, 😱, 🤢, 😒, ✖, ✕, ✗, ✘, ×, ❎, 🚫, ⛔, 👎, 🙅, 😾, 😡'
  ),
  topic('food', '🍗, 🍖, 🐟, 🥫, 🍚'),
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
