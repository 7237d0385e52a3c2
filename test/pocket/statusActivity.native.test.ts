// The Live Activity's layout, run from its source string on expo-widgets' runtime.

import { StatusActivity } from '@pawchime/mobile/src/platform/pocket/StatusActivity';
import '../widget/iosDoubles';

const STATUS = {
  title: '1,234 steps today',
  body: '766 steps to go',
  chip: '1,234',
  staleNote: 'As of 10:42',
  colors: {
    card: '#111111',
    text: '#ffffff',
    muted: '#aaaaaa',
    accent: '#ffc06a',
  },
};

function render(props, environment = {}) {
  globalThis.__expoWidgetLayout = new Function(`return (${StatusActivity})`)();
  const areas = globalThis.__expoWidgetRender(props, environment);
  return Object.fromEntries(
    Object.entries(areas).map(([area, node]) => [area, JSON.stringify(node)])
  );
}

test('shows the steps and the nearest alarm', () => {
  const areas = render({ ...STATUS, progress: 0 });
  for (const area of [areas.banner, areas.bannerSmall, areas.expandedBottom])
    expect(area).toMatch(/1,234 steps today.*766 steps to go.*ProgressView/);
  expect(areas.compactTrailing).toContain('"1,234"');
  expect(areas.banner).not.toContain(STATUS.staleNote);
});

test('dates a stale count, and draws no bar without an alarm', () => {
  const { banner } = render(STATUS, { isStale: true });
  expect(banner).toContain(STATUS.staleNote);
  expect(banner).not.toContain('ProgressView');
});
