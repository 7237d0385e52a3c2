// What each system is given to show, checked by Notifee's own validators.

import { startAndroid, startIphone, useFakeTime } from './realPhone';

useFakeTime();

const LABEL = '<b>Tea</b> & buns';

async function ring(phone, plan) {
  await phone.arm(100, plan);
  await phone.walk(100);
  return phone.posted('alarm').at(-1);
}

describe('Android', () => {
  test('rings at the alarm volume, with the label escaped', async () => {
    const phone = await startAndroid();
    const { title, android } = await ring(phone, { label: LABEL });
    expect(title).toBe('&lt;b&gt;Tea&lt;/b&gt; &amp; buns');
    expect(android.pressAction.launchActivity).toBe('default');
    expect(android.actions.map(action => action.pressAction)).toEqual([
      { id: 'dismiss' },
      { id: 'again' },
    ]);
    expect(phone.device.channels.get(android.channelId)).toMatchObject({
      sound: 'alarm_chime',
      usesAlarmVolume: true,
      importance: 4,
    });
  });

  test('names its channels in the language of the app', async () => {
    const phone = await startAndroid();
    await phone.change({ language: 'ja' });
    expect(phone.device.channels.get('alarm.1').name).toBe('アラーム');
    expect(phone.device.statuses.at(-1).title).toBe('今日 0歩');
  });

  test.each([
    ['default', 'Alerts'],
    ['again', null],
  ])('replays only a press at a cold start: %s', async (action, screen) => {
    const phone = await startAndroid();
    const notification = await ring(phone);
    phone.shade.initial = { notification, pressAction: { id: action } };
    await phone.launch();
    expect(phone.services.requestedScreen.get()).toBe(screen);
    expect(phone.alarm().round).toBe(1);
  });
});

describe('iOS', () => {
  test('rings as Time Sensitive, with the label as typed', async () => {
    expect(await ring(await startIphone(), { label: LABEL })).toMatchObject({
      title: LABEL,
      ios: { interruptionLevel: 'timeSensitive', sound: 'alarm_chime.wav' },
    });
  });

  test('translates new buttons, and keeps those of an earlier run', async () => {
    const phone = await startIphone();
    const titlesOf = ({ ios }) =>
      phone.shade.categories
        .find(category => category.id === ios.categoryId)
        .actions.map(action => action.title);
    const repeating = await ring(phone, { repeat: true });
    await ring(phone);
    await phone.launch();
    await phone.change({ language: 'ja' });
    const { t } = phone.services;
    expect(titlesOf(await ring(phone))).toEqual([
      t('alerts.dismiss'),
      t('alerts.again'),
    ]);
    expect(titlesOf(repeating)).toHaveLength(2);
  });
});
