// The zip round a backup's one document. Unpacking also takes the file as
// people bring it: unzipped, zipped again inside a folder, or zipped twice.

import { unzipSync, zipSync, type UnzipFileInfo } from 'fflate';
import { Refusal } from '../core/refusal';
import { requireSize } from './backup';

const DOCUMENT_NAME = 'pawchime-backup.json';
const MOST_LAYERS = 2;
/** macOS adds a hidden `._` twin for each file that it zips. */
const CANDIDATE = /(^|[/\\])[^./\\][^/\\]*\.(json|zip)$/i;

export function pack(document: Uint8Array): Uint8Array {
  return zipSync({ [DOCUMENT_NAME]: document });
}

function isZip(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 2)) === 'PK';
}

function unzipCandidate(zip: Uint8Array): Uint8Array {
  let candidates = 0;
  // fflate inflates into a buffer of the declared size, so a false one gains nothing.
  function filter({ name, originalSize }: UnzipFileInfo): boolean {
    if (!CANDIDATE.test(name)) return false;
    if (++candidates > 1) throw new Refusal('backup.several');
    requireSize(originalSize);
    return true;
  }
  const [candidate] = Object.values(unzipSync(zip, { filter }));
  if (!candidate) throw new Refusal('backup.notABackup');
  return candidate;
}

/** Throws fflate's own errors for a broken zip. */
export function unpack(file: Uint8Array): Uint8Array {
  requireSize(file.length);
  let bytes = file;
  for (let layer = 0; layer < MOST_LAYERS && isZip(bytes); layer++)
    bytes = unzipCandidate(bytes);
  return bytes;
}
