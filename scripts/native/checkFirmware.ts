// Builds the sketch's packet code with g++, and reads its bytes back with the
// app's own decoder.

import {
  COUNTER_BATTERY,
  COUNTER_STEPS,
  decodeBattery,
  decodePacket,
} from '@pawchime/shared/counter/packet';
import { createRandom } from '@pawchime/shared/random/random';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SOURCE = path.join(__dirname, '../../firmware/check/print_packets.cpp');
const READINGS = 5000;
const PERCENT_AT_MILLIVOLTS = [
  [0, 0],
  [3300, 0],
  [3750, 50],
  [4200, 100],
  [5000, 100],
] as const;

/** A walk long enough to fill all four bytes, on a sensor that restarts when nearly full. */
function inventReadings() {
  const random = createRandom(1);
  let sensorCount = 0;
  let count = 0;
  return Array.from({ length: READINGS }, (_, index) => {
    const steps = Math.floor(random() * 10_000);
    sensorCount = sensorCount >= 55_000 ? steps : sensorCount + steps;
    count += steps;
    const [millivolts, percent] =
      PERCENT_AT_MILLIVOLTS[index % PERCENT_AT_MILLIVOLTS.length] ?? [];
    const run = Math.floor(random() * 2 ** 16);
    return { run, sensorCount, count, millivolts, percent };
  });
}

function runPacketCode(input: string): string[][] {
  const folder = mkdtempSync(path.join(tmpdir(), 'firmware-'));
  const program = path.join(folder, 'print_packets');
  try {
    const flags = ['-std=c++11', '-Wall', '-Wextra', '-Werror'];
    execFileSync('g++', [...flags, SOURCE, '-o', program]);
    const output = execFileSync(program, { input, encoding: 'utf8' });
    return output
      .trim()
      .split('\n')
      .map(line => line.split(' '));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

function fullUuid(uuid: string): string {
  return uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
}

const readings = inventReadings();
const [uuids = [], ...printed] = runPacketCode(
  readings
    .map(each => `${each.run} ${each.sensorCount} ${each.millivolts}`)
    .join('\n')
);

assert.deepEqual(
  uuids.map(fullUuid),
  [COUNTER_STEPS, COUNTER_BATTERY].flatMap(each => [
    each.service,
    each.characteristic,
  ])
);
readings.forEach(({ run, count, percent }, index) => {
  const [packet = '', battery = ''] = printed[index] ?? [];
  assert.deepEqual(decodePacket(Buffer.from(packet, 'hex')), { run, count });
  assert.equal(decodeBattery(Buffer.from(battery, 'hex')), percent);
});
console.log(`The app reads the firmware's UUIDs and ${READINGS} packets.`);
