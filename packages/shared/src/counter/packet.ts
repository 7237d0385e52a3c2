// The bytes that an external step counter sends. docs/step-counter.md publishes them.

export const COUNTER_STEPS = {
  service: '6a4a0001-df34-4739-b9db-ccfe0884a0ac',
  characteristic: '6a4a0002-df34-4739-b9db-ccfe0884a0ac',
};

/** Bluetooth's standard Battery Service, which a counter may leave out. */
export const COUNTER_BATTERY = {
  service: '0000180f-0000-1000-8000-00805f9b34fb',
  characteristic: '00002a19-0000-1000-8000-00805f9b34fb',
};

const VERSION = 1;
const PACKET_BYTES = 8;

export interface CounterPacket {
  /** Changes whenever the count starts afresh. */
  run: number;
  count: number;
}

/** Null for a short packet or an unknown version. Extra bytes are ignored. */
export function decodePacket(bytes: Uint8Array): CounterPacket | null {
  if (bytes.length < PACKET_BYTES || bytes[0] !== VERSION) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, PACKET_BYTES);
  return { run: view.getUint16(2, true), count: view.getUint32(4, true) };
}

export function decodeBattery([percent]: Uint8Array): number | null {
  return percent !== undefined && percent <= 100 ? percent : null;
}
