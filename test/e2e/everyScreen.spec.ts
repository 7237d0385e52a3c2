// What must hold on every screen: access, fit and language.

import AxeBuilder from '@axe-core/playwright';
import { expect, test, WITH_BENCH } from './app';
import { beMidWalk, tour } from './tour';

test.slow();

for (const [theme, samples] of [
  ['light', []],
  ['light', ['halfYear']],
  ['dark', ['halfYear']],
]) {
  test(`an accessibility scan finds nothing serious: ${theme}, ${samples[0] ?? 'first day'}`, async ({
    app,
    page,
  }) => {
    await app.open({ theme, samples });
    await beMidWalk(app);
    const findings = await tour(app, async () => {
      const { violations } = await new AxeBuilder({ page })
        .exclude('[aria-hidden=true]')
        .setLegacyMode()
        .analyze();
      return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id} ${nodes[0].html}`);
    });
    expect(findings).toEqual([]);
  });
}

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const language of ['en', 'ja', 'zh-Hant', 'zh-Hans']) {
    test(`no text is cut short in ${language}`, async ({ app }) => {
      await app.open({ language, samples: ['halfYear'] });
      await beMidWalk(app);
      const findings = await tour(app, () =>
        app.screen
          .locator('[dir=auto]')
          .evaluateAll(texts =>
            texts
              .filter(
                text =>
                  text.clientWidth > 0 &&
                  text.scrollWidth > text.clientWidth + 1
              )
              .map(text => text.textContent)
          )
      );
      expect(findings).toEqual([]);
    });
  }
});

test.describe('with the bench', () => {
  test.use(WITH_BENCH);

  const NAMES_AND_UNITS =
    /Pawchime|Bluetooth|English|Android|iPhone|Documents|km|cm/g;
  const KANA = /[\u3040-\u30ff]/;

  test('check 9: after switching to Japanese, every screen and surface shows Japanese', async ({
    app,
    page,
  }) => {
    await app.open({ units: 'km' });
    await app.role('tab', 'Settings').click();
    await app.role('radio', '日本語').click();
    await expect(app.role('tab', '設定')).toBeVisible();
    await app.screen.evaluate(async () => {
      await window.pawchime.addSample('halfYear');
      await window.pawchime.phone.services.store.update(draft => {
        for (const cat of Object.values(draft.cats))
          Object.assign(cat, {
            name: 'たま',
            personality: '甘えん坊',
            habits: '箱が好き',
          });
      });
    });
    await beMidWalk(app);

    const findings = await tour(app, async name => {
      const text = await app.screen.locator('body').innerText();
      expect(text, name).toMatch(KANA);
      // Licences and the citation are quoted in their own language.
      if (name === 'Licences') return [];
      return (
        text
          .replace(/WHO guidelines on.*/, '')
          .replace(NAMES_AND_UNITS, '')
          .match(/\w*[a-z]{2}\w*/g) ?? []
      );
    });
    expect(findings).toEqual([]);

    const [alert] = await app.posted('alarm');
    for (const text of [
      alert.title + alert.body,
      ...alert.actions.map(action => action.title),
    ])
      expect(text).toMatch(KANA);
    await expect(page.getByTestId('watch')).toContainText(KANA);
    await expect(
      page
        .getByRole('group', { name: 'On a light home screen' })
        .getByRole('button')
    ).toHaveAccessibleName(KANA);
  });
});
