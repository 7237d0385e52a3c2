// Cuts a message into pieces that fit a Bluetooth packet, and joins them again.
// A chunk's first byte holds its number, with the top bit set on the last.

import { decodeMessage, encodeMessage, type Message } from './messages';

export const MAX_CHUNKS = 128;

const MAX_MESSAGE_BYTES = 2048;
/** Fits one packet on the oldest iPhones. */
const MAX_CHUNK_BYTES = 181;
const LAST = 0x80;

export function splitMessage(
  message: Message,
  packetBytes = MAX_CHUNK_BYTES
): Uint8Array[] {
  const bytes = encodeMessage(message);
  const size = Math.min(packetBytes, MAX_CHUNK_BYTES) - 1;
  const count = Math.ceil(bytes.length / size);
  return Array.from({ length: count }, (_, index) =>
    Uint8Array.of(
      index === count - 1 ? index | LAST : index,
      ...bytes.subarray(index * size, (index + 1) * size)
    )
  );
}

/**
 * The function gives a message with its last chunk, and null before that. It
 * throws on a chunk that is out of order or too much, and on an invalid message.
 */
export function createJoiner() {
  let bytes: number[] = [];
  let expected = 0;

  return (chunk: Uint8Array): Message | null => {
    const [header = 0] = chunk;
    const data = chunk.subarray(1);
    const index = header & ~LAST;
    // A caller that was cut off starts again from its first chunk.
    const isInOrder = index === 0 || index === expected;
    if (index === 0) bytes = [];
    expected = 0;

    if (!isInOrder || data.length === 0) throw new Error('A chunk is missing');
    if (bytes.length + data.length > MAX_MESSAGE_BYTES)
      throw new Error(`A message may hold ${MAX_MESSAGE_BYTES} bytes`);
    bytes.push(...data);
    if (header & LAST) return decodeMessage(bytes);
    expected = index + 1;
    return null;
  };
}
