// The pretend air: whatever advertises in it can be found and connected to.
// As on a radio, a scan or an attempt to connect never calls back at once.

import type {
  Attribute,
  Link,
  Radio,
  Sighting,
  Stop,
} from '@pawchime/mobile/src/platform/radio/types';

interface Station extends Sighting {
  /** The first is the one advertised. */
  services: string[];
  read(attribute: Attribute, callerId: string): Uint8Array;
  write?(bytes: Uint8Array, callerId: string): Promise<void>;
}

interface Connection {
  stationId: string;
  isOpen: boolean;
  watchers: Map<string, (bytes: Uint8Array) => void>;
  open(station: Station): void;
  cut(): void;
}

export function createAir() {
  const stations = new Map<string, Station>();
  const scans = new Set<(station: Station) => void>();
  const connections = new Set<Connection>();
  let addresses = 0;
  let lastDelivery = Promise.resolve();

  function deliver(event: () => void): void {
    lastDelivery = Promise.resolve().then(event);
  }

  const connectionsTo = (id: string) =>
    [...connections].filter(each => each.stationId === id);

  function advertise(station: Station): Stop {
    stations.set(station.id, station);
    scans.forEach(sight => sight(station));
    connectionsTo(station.id).forEach(each => each.open(station));
    return () => {
      stations.delete(station.id);
      connectionsTo(station.id).forEach(each => each.isOpen && each.cut());
    };
  }

  const scan: Radio['scan'] = (service, onSighting) => {
    function sight({ id, name, services }: Station): void {
      if (services[0] === service)
        deliver(() => scans.has(sight) && onSighting({ id, name }));
    }
    scans.add(sight);
    stations.forEach(sight);
    return () => void scans.delete(sight);
  };

  const connect: Radio['connect'] = (stationId, mode, onOpen, onClose) => {
    const callerId = air.newAddress();
    let isStopped = false;
    let abandonWrite: ((error: Error) => void) | undefined;

    function close(): void {
      connections.delete(connection);
      abandonWrite?.(new Error('The link broke'));
    }

    function carry(bytes: Uint8Array): Uint8Array {
      if (connections.has(connection) && !air.carries(bytes)) connection.cut();
      if (!connections.has(connection)) throw new Error('The link broke');
      return bytes;
    }

    const linkTo = (station: Station): Link => ({
      services: station.services,
      packetBytes: air.packetBytes,
      read: async attribute => carry(station.read(attribute, callerId)),
      async write(_attribute, bytes) {
        if (bytes.length > air.packetBytes) throw new Error('Too long');
        await new Promise((resolve, reject) => {
          abandonWrite = reject;
          station.write?.(carry(bytes), callerId).then(resolve, reject);
        });
        // The acknowledgement can be lost too.
        carry(new Uint8Array());
      },
      watch: ({ characteristic }, onValue) =>
        void connection.watchers.set(characteristic, onValue),
    });

    const connection: Connection = {
      stationId,
      isOpen: false,
      watchers: new Map(),
      open(station) {
        connection.isOpen = true;
        deliver(() => connections.has(connection) && onOpen(linkTo(station)));
      },
      cut() {
        close();
        deliver(() => !isStopped && onClose());
      },
    };

    connections.add(connection);
    const station = stations.get(stationId);
    if (station) connection.open(station);
    else if (mode === 'now') connection.cut();
    return () => {
      isStopped = true;
      close();
    };
  };

  function serve(
    id: string,
    ...[{ service }, answer]: Parameters<Radio['serve']>
  ): Stop {
    const answers = new Map<string, Uint8Array>();
    return advertise({
      id,
      name: '',
      services: [service],
      read: (_attribute, callerId) => answers.get(callerId) ?? new Uint8Array(),
      write: async (bytes, callerId) =>
        void answers.set(callerId, await answer(callerId, bytes)),
    });
  }

  const air = {
    packetBytes: 182,
    /** Sees each write, acknowledgement and read. False loses it and breaks the link. */
    carries: (() => true) as (bytes: Uint8Array) => boolean,
    lastDelivery: () => lastDelivery,
    newAddress: () => `address-${++addresses}`,
    advertise,
    scan,
    connect,
    serve,
    notify(id: string, { characteristic }: Attribute, bytes: Uint8Array): void {
      for (const { watchers } of connectionsTo(id))
        watchers.get(characteristic)?.(bytes);
    },
  };
  return air;
}

export type Air = ReturnType<typeof createAir>;
