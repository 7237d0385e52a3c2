// The iOS adapter, and its layout as the widget's process runs it.

import { iosLayout } from '@pawchime/mobile/src/platform/widget/iosLayout';
import { createIosPictures } from '@pawchime/mobile/src/platform/widget/iosPictures';
import { createIosWidget } from '@pawchime/mobile/src/platform/widget/iosWidget';
import { createFiles, createHomeScreen } from './iosDoubles';
import { createLinks, MIKAN, SUMI } from './support';

const PIXEL_RATIO = 2;

let home;
let files;
let widget;
let ids = 0;

function launch(links = createLinks()) {
  const pictures = createIosPictures(
    files,
    'file:///group/ExpoWidgets/',
    PIXEL_RATIO
  );
  widget = createIosWidget(home, pictures, links, () => `id${++ids}`);
}

const show = cat =>
  Promise.all([
    widget.show({ cat, label: cat ? 'Pet' : 'Make' }),
    jest.runAllTimersAsync(),
  ]);
const nodesOf = (type, scheme?) =>
  home.nodes(scheme).filter(node => node.type === type);
const picture = (scheme?) => nodesOf('ImageView', scheme)[0].props.uiImage;
const modifier = (node, type) =>
  node.props.modifiers.find(each => each.$type === type);

beforeEach(() => {
  jest.useFakeTimers();
  home = createHomeScreen(iosLayout);
  files = createFiles();
  launch();
});

test('has the container background that iOS demands, in every state', async () => {
  for (const prepare of [() => {}, () => show(null), () => show(MIKAN)]) {
    await prepare();
    expect(modifier(home.nodes()[0], 'containerBackground').container).toBe(
      'widget'
    );
  }
});

test('shows files from the caches at their own size, by day and night', async () => {
  await show(MIKAN);
  expect(modifier(nodesOf('Button')[0], 'accessibilityLabel').label).toBe(
    'Pet'
  );
  expect(picture('dark')).not.toBe(picture('light'));
  expect(picture()).toMatch('file:///group/Library/Caches/');
  const fileWidth = Buffer.from(
    files.disk.contents.get(picture())
  ).readUInt32LE(18);
  expect(fileWidth).toBe(
    modifier(nodesOf('ImageView')[0], 'frame').width * PIXEL_RATIO
  );
});

test('each tap changes the pose, and a later drawing has the cat sit again', async () => {
  await show(MIKAN);
  const sitting = picture();
  home.tap();
  const petted = picture();
  home.tap();
  expect(new Set([sitting, petted, picture()]).size).toBe(3);
  jest.advanceTimersByTime(60_000);
  expect(picture()).toBe(sitting);
});

test('taps stay with their cat, even one made while the next is being drawn', async () => {
  await show(MIKAN);
  home.tap();
  setTimeout(home.tap, 500);
  await show(SUMI);
  home.tap();
  await show(null);
  expect(await widget.tallies()).toMatchObject([
    { catId: 'Mikan', count: 2 },
    { catId: 'Sumi', count: 1 },
  ]);
  expect(files.disk.contents.size).toBe(2);
});

test('a launch writes and publishes nothing, unless the caches were purged', async () => {
  await show(MIKAN);
  const work = () => [files.disk.writes, home.updateSnapshot.mock.calls.length];
  launch();
  await show(MIKAN);
  expect(work()).toEqual([6, 1]);
  files.disk.contents.clear();
  launch();
  await show(MIKAN);
  expect(work()).toEqual([12, 2]);
});

test('a full disk leaves the last cat showing, and no empty picture later', async () => {
  await show(MIKAN);
  const before = picture();
  files.disk.isFull = true;
  await expect(show(SUMI)).rejects.toThrow('No space');
  expect(picture()).toEqual(before);
  files.disk.isFull = false;
  await show(SUMI);
  expect(files.disk.contents.get(picture()).length).toBeGreaterThan(0);
});

test('clearing leaves no tally and no file', async () => {
  await show(MIKAN);
  home.tap();
  await widget.clear();
  await widget.clear();
  expect(await home.getTimeline()).toEqual([{ props: {} }]);
  expect(files.disk.contents.size).toBe(0);
});

test('the invitation opens the app, whether or not it is running', async () => {
  await show(null);
  expect(nodesOf('TextView')[0].props.text).toBe('Make');
  const { url } = modifier(home.nodes()[0], 'widgetURL');
  const links = createLinks(url);
  const opened = jest.fn();
  launch(links);
  widget.onInvitationOpened(opened);
  await jest.runAllTimersAsync();
  links.send('pawchime://walk');
  links.send(url);
  expect(opened).toHaveBeenCalledTimes(2);
});
