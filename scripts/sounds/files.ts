// Reads and writes the shipped files: 16-bit WAV, and AAC through FFmpeg.

import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SOUND_FILES, type SoundId } from '@pawchime/shared/sound/catalog';
import { WaveFile } from 'wavefile';
import { RATE, transform, type Signal } from './synth/signal';

export const SOUNDS_FOLDER = path.join(
  __dirname,
  '../../packages/mobile/src/assets/sounds'
);
export const FULL_SCALE = 32_767;

const { round } = Math;

const AAC = '-c:a aac -b:a 64k -movflags +faststart'.split(' ');
/** Leaves out versions and dates, so a rebuild gives the same bytes. */
const BIT_EXACT = '-fflags +bitexact -flags:a +bitexact -map_metadata -1'.split(
  ' '
);

export function pathOf(id: SoundId): string {
  return path.join(SOUNDS_FOLDER, SOUND_FILES[id].file);
}

export function isWav(id: SoundId): boolean {
  return SOUND_FILES[id].file.endsWith('.wav');
}

function ffmpeg(options: readonly string[], input?: Uint8Array): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...options], {
    input,
    maxBuffer: Infinity,
  });
}

export function writeSound(id: SoundId, signal: Signal): void {
  const wav = new WaveFile();
  const { samples } = transform(signal, sample => round(sample * FULL_SCALE));
  wav.fromScratch(1, signal.rate, '16', samples);
  if (isWav(id)) writeFileSync(pathOf(id), wav.toBuffer());
  else ffmpeg(['-i', '-', ...AAC, ...BIT_EXACT, pathOf(id)], wav.toBuffer());
}

export function readSound(id: SoundId): Signal {
  if (!isWav(id)) {
    const bytes = new Uint8Array(
      ffmpeg(['-i', pathOf(id), '-f', 'f64le', '-'])
    );
    return { rate: RATE, samples: new Float64Array(bytes.buffer) };
  }
  const wav = new WaveFile(readFileSync(pathOf(id)));
  const { sampleRate } = wav.fmt as { sampleRate: number };
  return transform(
    { rate: sampleRate, samples: wav.getSamples() },
    sample => sample / FULL_SCALE
  );
}
