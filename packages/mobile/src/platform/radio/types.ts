// Bluetooth Low Energy, in both roles. It moves bytes and knows no protocol.

import type { Signal } from '../../helpers/signal';

export type RadioPower = 'unknown' | 'on' | 'off';

/** Ends what was started. None of its callbacks is called afterwards. */
export type Stop = () => void;

/** Full UUIDs, in lower case. */
export interface Attribute {
  service: string;
  characteristic: string;
}

export interface Sighting {
  id: string;
  /** Blank when none is advertised. */
  name: string;
}

export interface Link {
  services: string[];
  /** The most that one write carries. */
  packetBytes: number;
  read(attribute: Attribute): Promise<Uint8Array>;
  /** Resolves once the other side has answered. */
  write(attribute: Attribute, bytes: Uint8Array): Promise<void>;
  watch(
    attribute: Attribute,
    onValue: (bytes: Uint8Array) => void,
    onFailure?: () => void
  ): void;
}

/** `now` gives up after some seconds; `whenInReach` is slower, but waits in a pocket too. */
export type ConnectMode = 'now' | 'whenInReach';

export interface Radio {
  /** Unknown until the radio is woken. */
  power: Signal<RadioPower>;
  /** An iPhone may show a Bluetooth prompt at the first call. */
  wake(): void;
  /** A device may be sighted many times. A failure ends the scan. */
  scan(
    service: string,
    onSighting: (sighting: Sighting) => void,
    onFailure: () => void
  ): Stop;
  /** `onClose` is called once, whether the attempt failed or the link broke. */
  connect(
    id: string,
    mode: ConnectMode,
    onOpen: (link: Link) => void,
    onClose: () => void
  ): Stop;
  /**
   * Advertises, on a phone that can. What `answer` gives for a caller's write
   * is what that caller reads next.
   */
  serve(
    attribute: Attribute,
    answer: (callerId: string, written: Uint8Array) => Promise<Uint8Array>
  ): Stop;
}
