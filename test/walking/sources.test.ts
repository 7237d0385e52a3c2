// Handing the count between the phone and an external counter.

import {
  applySourceEvent,
  leadingSource,
  NO_SOURCES,
} from '@pawchime/shared/walking/sources';

/** Plays events such as `phone 10`, a minute apart. */
function play(script: string) {
  let sources = NO_SOURCES;
  let steps = 0;
  `phone 0, counter 0, ${script}`.split(', ').forEach((event, index) => {
    const [from, count] = event.split(' ');
    const result = applySourceEvent(sources, {
      from,
      count: Number(count),
      at: index * 60_000,
      run: '1',
    });
    sources = result.sources;
    steps += result.credit.steps;
  });
  return [steps, leadingSource(sources)];
}

test.each([
  ['counter 25, phone 25, counter 50', 50, 'device'],
  ['phone 20, counterLost', 20, 'phone'],
  ['phone 30', 0, 'device'],
  ['phone 31', 31, 'phone'],
  ['phone 100, counter 0', 100, 'phone'],
  ['counterLost, phone 100, counter 120', 120, 'device'],
  ['counterLost, phone 100, counter 80', 100, 'device'],
  ['counter 100, counter 5, counter 15', 110, 'device'],
  ['counterLost, phone 100, counter 9000, counter 9050', 150, 'device'],
  // The phone reports late: first with the counter left at home, then itself.
  ['counter 10, phone 600', 600, 'phone'],
  ['counter 300, counterLost, phone 100', 400, 'phone'],
  ['phone 20, counterDropped, phone 25', 25, 'phone'],
])('%s gives %i steps, led by the %s', (script, steps, source) => {
  expect(play(script)).toEqual([steps, source]);
});
