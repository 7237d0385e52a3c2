// The Android adapter on the library's own JavaScript, with its native half doubled.

import { createAndroidWidget } from '@pawchime/mobile/src/platform/widget/androidWidget';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createLinks, MIKAN, SUMI } from './support';

const PLACED = {
  widgetName: 'CatWidget',
  widgetId: 7,
  width: 150,
  height: 200,
  screenInfo: { density: 2.625 },
};

let placed;
let drawn;
let ids = 0;

Platform.OS = 'android';
NativeModules.AndroidWidget = {
  getWidgetInfo: async name => placed.filter(info => info.widgetName === name),
  drawWidgetById: trees => drawn.push(trees),
  requestPinWidget: async name => name === PLACED.widgetName,
};
const library = require('react-native-android-widget');

function startProcess() {
  const register = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  const links = createLinks();
  const widget = createAndroidWidget(library, links, () => `id${++ids}`);
  const runTask = register.mock.lastCall[1]();
  return { widget, links, runTask };
}

/** What RNWidgetProvider hands its worker for a tap on the latest drawing. */
function click() {
  const { clickAction, clickActionData } = drawn.at(-1).light.props;
  return {
    ...PLACED,
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData: JSON.stringify(clickActionData),
  };
}

const finish = (...tasks) => Promise.all([...tasks, jest.runAllTimersAsync()]);
const svgOf = tree => tree.children[0].props.svgString;
const viewOf = cat => ({ cat, label: cat ? 'Pet' : 'Make' });

beforeEach(() => {
  jest.useFakeTimers();
  placed = [PLACED];
  drawn = [];
});

test('draws day and night in whole device pixels, with a label', async () => {
  await startProcess().widget.show(viewOf(MIKAN));
  const [{ light, dark }] = drawn;
  expect(light.props.accessibilityLabel).toBe('Pet');
  expect(svgOf(light)).toContain(
    'width="394" height="525"><g transform="scale(8)">'
  );
  expect(svgOf(dark)).not.toBe(svgOf(light));
});

test('draws nothing until a widget is placed, and again when it is resized', async () => {
  placed = [];
  const { widget, runTask } = startProcess();
  await widget.show(viewOf(MIKAN));
  expect(drawn).toEqual([]);
  expect(await widget.requestPin()).toBe(true);
  placed = [{ ...PLACED, width: 0, height: 0 }];
  await runTask({ ...placed[0], widgetAction: 'WIDGET_ADDED' });
  placed = [{ ...PLACED, width: 320 }];
  await runTask({ ...placed[0], widgetAction: 'WIDGET_RESIZED' });
  expect(svgOf(drawn.at(-1).light)).toContain('scale(11)');
});

test('a tap is counted at once and plays four frames', async () => {
  const { widget, runTask } = startProcess();
  const heard = [];
  widget.onTap(async () => void heard.push(...(await widget.tallies())));
  await widget.show(viewOf(MIKAN));
  await finish(runTask(click()));
  expect(heard).toMatchObject([{ catId: 'Mikan', count: 1 }]);
  const frames = drawn.map(trees => svgOf(trees.light));
  expect(new Set(frames).size).toBe(5);
  expect(frames.at(-1)).toBe(frames[0]);
});

test('taps that start the app wait for it, and count for the cat that was shown', async () => {
  await startProcess().widget.show(viewOf(MIKAN));
  const { widget, runTask } = startProcess();
  const tasks = [runTask(click()), runTask(click())];
  await jest.runAllTimersAsync();
  const listener = jest.fn();
  widget.onTap(listener);
  await finish(widget.show(viewOf(SUMI)), ...tasks);
  expect(listener).toHaveBeenCalled();
  expect(await widget.tallies()).toMatchObject([{ catId: 'Mikan', count: 2 }]);
  await widget.clear();
  expect(await widget.tallies()).toEqual([]);
});

test('a task repeated after a kill adds nothing, and the next tap does', async () => {
  const killed = startProcess();
  await killed.widget.show(viewOf(MIKAN));
  const tap = click();
  await finish(killed.runTask(tap));

  const { widget, runTask } = startProcess();
  await finish(runTask(tap), widget.show(viewOf(MIKAN)));
  expect(await widget.tallies()).toEqual(await killed.widget.tallies());
  await finish(runTask(click()));
  expect(await widget.tallies()).toHaveLength(2);
});

test('each tap on the invitation opens it once', async () => {
  const { widget, links } = startProcess();
  const opened = jest.fn();
  widget.onInvitationOpened(opened);
  await widget.show(viewOf(null));
  expect(drawn[0].light.props.clickAction).toBe('OPEN_URI');
  expect(drawn[0].light.children[1].props.text).toBe('Make');

  for (const times of [1, 2]) {
    await finish(links.activate(drawn.at(-1).light.props.clickActionData.uri));
    await finish(links.activate());
    expect(opened).toHaveBeenCalledTimes(times);
  }
});
