// What the iOS adapter talks to: the app group's storage and files, and the
// widget's process, which runs the layout on expo-widgets' own runtime.

import { dirname, join, posix } from 'node:path';

const RUNTIME = join(
  dirname(require.resolve('expo-widgets/package.json')),
  'bundle'
);

// The swaps in expo-widgets' metro.config.js. The runtime installs itself as globals.
jest.isolateModules(() => {
  const STUBS = {
    expo: 'expo-stub',
    react: 'react-stub',
    'react/jsx-runtime': 'jsx-runtime-stub',
    'react/jsx-dev-runtime': 'jsx-runtime-stub',
    'react-native': 'react-native-stub',
  };
  for (const [name, stub] of Object.entries(STUBS))
    jest.doMock(name, () => require(join(RUNTIME, stub)));
  for (const name of ['react-native-worklets', 'react-native-reanimated'])
    jest.doMock(name, () => ({}));
  require(join(RUNTIME, 'index'));
  for (const name of Object.keys(STUBS)) jest.dontMock(name);
});

/** UserDefaults raises an exception on anything that a property list cannot hold. */
function asPropertyList(props) {
  return JSON.parse(
    JSON.stringify(props, (key, value) => {
      if (value === null || value === undefined)
        throw new Error(`${key} has no value`);
      return value;
    })
  );
}

const flatten = node => [
  node,
  ...[node.props.children ?? []]
    .flat()
    .filter(child => child?.props)
    .flatMap(flatten),
];

export function createHomeScreen(layout: string) {
  let timeline = [];
  globalThis.__expoWidgetLayout = new Function(`return (${layout})`)();

  const nodes = (colorScheme = 'light') =>
    flatten(
      globalThis.__expoWidgetRender(timeline[0]?.props ?? {}, { colorScheme })
    );

  return {
    getTimeline: async () => asPropertyList(timeline),
    updateSnapshot: jest.fn(
      props => (timeline = [{ props: asPropertyList(props) }])
    ),
    nodes,
    /** As AppIntent.swift does. */
    tap() {
      const [{ props }] = timeline;
      const { target } = nodes().find(node => node.type === 'Button').props;
      Object.assign(
        props,
        asPropertyList(globalThis.__expoWidgetHandlePress(props, { target }))
      );
    },
  };
}

export function createFiles() {
  const disk = {
    contents: new Map<string, Uint8Array>(),
    writes: 0,
    isFull: false,
  };

  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = parts
        .map(part => (part.uri ?? part).replace(/\/$/, ''))
        .join('/');
    }
    get name() {
      return posix.basename(this.uri);
    }
  }

  class File extends Entry {
    get exists() {
      return disk.contents.has(this.uri);
    }
    get size() {
      return disk.contents.get(this.uri)?.length ?? 0;
    }
    create() {
      disk.contents.set(this.uri, new Uint8Array());
    }
    write(bytes) {
      if (disk.isFull) throw new Error('No space left on device');
      disk.writes++;
      disk.contents.set(this.uri, bytes);
    }
    delete() {
      if (!disk.contents.delete(this.uri)) throw new Error('No such file');
    }
  }

  const under = uri =>
    [...disk.contents.keys()].filter(each => each.startsWith(`${uri}/`));

  class Directory extends Entry {
    get parentDirectory() {
      return new Directory(posix.dirname(this.uri));
    }
    get exists() {
      return under(this.uri).length > 0;
    }
    list() {
      if (!this.exists) throw new Error('No such folder');
      return under(this.uri).map(uri => new File(uri));
    }
  }

  return { disk, File, Directory };
}
