// The names that TypeScript calls exist in Kotlin and Swift.

import { readdirSync } from 'node:fs';
import { filesIn, found, MOBILE, read, textOf } from './sources';

const SYSTEMS = {
  android: { source: /\.kt$/, otherSystem: /^Ios/ },
  apple: { source: /\.swift$/, otherSystem: /^Android/ },
};
const typescript = ['modules', 'src/platform']
  .flatMap(folder => filesIn(folder, /\.tsx?$/))
  .map(read)
  .join('\n');
const configOf = folder =>
  JSON.parse(read(`modules/${folder}/expo-module.config.json`));
const interfaceOf = name =>
  typescript.match(new RegExp(`^(export )?interface ${name}\\b.*?^}`, 'ms'))[0];

describe.each(
  readdirSync(`${MOBILE}/modules`).flatMap(folder =>
    configOf(folder).platforms.map(system => [folder, system])
  )
)('%s on %s', (folder, system) => {
  const native = textOf(`modules/${folder}`, SYSTEMS[system].source);
  const [name] = found(native, /\bName\("(\w+)"\)/g);
  const typed = interfaceOf(
    found(
      typescript,
      new RegExp(`NativeModule<(\\w+)>\\('${name}'\\)`, 'g')
    ).find(type => !SYSTEMS[system].otherSystem.test(type))
  );

  test('has the classes that the autolinker is given', () => {
    for (const path of configOf(folder)[system].modules) {
      const [, inPackage, className] = /^(?:(.*)\.)?(\w+)$/.exec(path);
      expect(native).toMatch(new RegExp(`class ${className} ?: Module`));
      if (inPackage) expect(native).toContain(`package ${inPackage}\n`);
    }
  });

  test('has the functions of its TypeScript interface, each as asynchronous as it says', () => {
    expect(found(native, /\bAsyncFunction(?:<\w+>)?\("(\w+)"/g)).toEqual(
      found(typed, /^ {2}(\w+)\([^)]*\): Promise/gm)
    );
    expect(found(native, /\bFunction(?:<\w+>)?\("(\w+)"/g)).toEqual(
      found(typed, /^ {2}(?!addListener)(\w+)\([^)]*\): (?!Promise)/gm)
    );
  });

  test('declares the events that it sends and that TypeScript hears', () => {
    const declared = found(
      found(native, /\bEvents\((.*)\)/g).join(),
      /"(\w+)"/g
    );
    const withEventTypes = [
      typed,
      ...found(typed, /\b(\w+Events)\b/g).map(interfaceOf),
    ].join();
    expect(found(withEventTypes, /\b(on[A-Z]\w+)/g)).toEqual(declared);
    expect(found(native, /"(on[A-Z]\w+)"/g)).toEqual(declared);
  });
});

test('every service and receiver in a manifest is a Kotlin class', () => {
  const components = found(
    textOf('modules', /Manifest\.xml$/),
    /<(?:service|receiver)\s+android:name="[\w.]*\.(\w+)"/g
  );
  expect(components).not.toEqual([]);
  expect(found(textOf('modules', /\.kt$/), /class (\w+)/g)).toEqual(
    expect.arrayContaining(components)
  );
});
