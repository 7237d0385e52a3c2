// A backup as bytes: one versioned JSON document with a checksum, zipped.

import { strFromU8, strToU8, ZipPassThrough } from 'fflate';
import { z } from 'zod';
import { FORMAT_VERSION } from '../../db/migrate';
import { Refusal } from '../core/refusal';
import { pack, unpack } from './archive';
import type { Backup } from './backup';
import { checkBackup } from './checkBackup';

const APP = 'pawchime';
/** Tells a backup that no longer parses from some other file. */
const OPENING = new RegExp(`^\\{\\s*"app"\\s*:\\s*"${APP}"`);

/** The part that no later format may change. */
const envelopeSchema = z.looseObject({ format: z.int().min(1) });

/** CRC-32 of the compact JSON. The zip has one too, but fflate never checks it. */
function checksumOf(value: unknown): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(strToU8(JSON.stringify(value)), true);
  return stream.crc >>> 0;
}

export function encodeBackup(backup: Backup): Uint8Array {
  const envelope = {
    app: APP,
    format: FORMAT_VERSION,
    checksum: checksumOf(backup),
    backup,
  };
  return pack(strToU8(JSON.stringify(envelope)));
}

function openEnvelope(file: Uint8Array): unknown {
  // Trimming takes a byte order mark too.
  const text = strFromU8(unpack(file)).trimStart();
  if (!OPENING.test(text)) throw new Refusal('backup.notABackup');
  const { format, checksum, backup } = envelopeSchema.parse(JSON.parse(text));
  if (format > FORMAT_VERSION) throw new Refusal('backup.newer');
  if (checksum !== checksumOf(backup)) throw new Refusal('backup.damaged');
  return backup;
}

/** Throws only a `Refusal`, whatever the bytes are. */
export function decodeBackup(file: Uint8Array): Backup {
  if (file.length === 0) throw new Refusal('backup.empty');
  let unchecked: unknown;
  try {
    unchecked = openEnvelope(file);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('backup.damaged');
  }
  return checkBackup(unchecked);
}
