// What is heard when: music, tapes, the sleep timer and effects.

import type { Audio } from '@pawchime/mobile/src/platform/audio/types';
import { SOUND_FILES } from '@pawchime/shared/sound/catalog';
import { HOUR, MINUTE, SECOND } from '@pawchime/shared/time/localTime';
import { stroll } from '../../dev/script/stroll';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';

const RAIN = ['tape_rain_a', 'tape_rain_b'];

let phone: Phone;
let sound: Phone['services']['sound'];
const heard = () => phone.audio.playing.get().map(cue => cue.sound);

beforeEach(async () => {
  phone = await startHeadlessPhone();
  sound = phone.services.sound;
});

async function ringAnAlarm() {
  await phone.services.alarms.arm({
    type: 'steps',
    target: 100,
    label: '',
    punctual: true,
    repeat: false,
  });
  await stroll(phone, 100);
}

describe('music', () => {
  test('follows the room and its tune, and stops on leaving', async () => {
    const { rooms } = phone.services;
    const leave = sound.enterRoom();
    expect(heard()).toEqual(['music_tatami']);
    const id = await rooms.add({
      name: 'Den',
      backgroundId: 'loft',
      musicTrackId: 'loft',
    });
    expect(heard()).toEqual(['music_loft']);
    await rooms.edit(id, { musicTrackId: 'seaside' });
    expect(heard()).toEqual(['music_seaside']);
    leave();
    expect(heard()).toEqual([]);
  });

  test('is not restarted by steps', async () => {
    sound.enterRoom();
    const [cue] = phone.audio.playing.get();
    await stroll(phone, 50);
    expect(phone.audio.playing.get()[0]).toBe(cue);
  });

  test('is silent while muted or off the screen', async () => {
    sound.enterRoom();
    await phone.services.settings.change({ isMusicMuted: true });
    expect(heard()).toEqual([]);
    await phone.services.settings.change({ isMusicMuted: false });
    phone.isOpen.set(false);
    expect(heard()).toEqual([]);
    phone.isOpen.set(true);
    expect(heard()).toEqual(['music_tatami']);
  });

  test('gives way to a preview and to a tape, and comes back', () => {
    sound.enterRoom();
    const endPreview = sound.previewMusic('cottage');
    expect(heard()).toEqual(['music_cottage']);
    endPreview();
    sound.tapes.play('rain');
    expect(heard()).toEqual(RAIN);
    sound.tapes.stop();
    expect(heard()).toEqual(['music_tatami']);
  });
});

describe('a tape', () => {
  test('replaces the last one, and plays on with the phone locked', async () => {
    sound.tapes.play('fan');
    sound.tapes.play('rain');
    phone.isOpen.set(false);
    await phone.wait(8 * HOUR);
    expect(heard()).toEqual(RAIN);
  });

  test('stops on time, counted from when the timer was last set', async () => {
    sound.tapes.setSleepMinutes(15);
    sound.tapes.play('rain');
    await phone.wait(10 * MINUTE);
    sound.tapes.setSleepMinutes(30);
    await phone.wait(30 * MINUTE - 1);
    expect(heard()).toEqual(RAIN);
    await phone.wait(1);
    expect(heard()).toEqual([]);
    expect(sound.tapes.get()).toEqual({
      tapeId: null,
      sleepMinutes: 30,
      stopsAt: null,
    });
  });

  test('plays on once its timer is turned off', async () => {
    sound.tapes.play('rain');
    sound.tapes.setSleepMinutes(15);
    sound.tapes.setSleepMinutes(null);
    await phone.wait(HOUR);
    expect(heard()).toEqual(RAIN);
  });

  test('keeps the app awake, without a break, for as long as it plays', () => {
    const release = jest.fn();
    const hold = jest
      .spyOn(phone.services.pocket, 'holdAwake')
      .mockReturnValue(release);
    sound.tapes.play('rain');
    sound.tapes.play('fan');
    expect(hold.mock.calls).toEqual([['tape']]);
    expect(release).not.toHaveBeenCalled();
    sound.tapes.stop();
    expect(release).toHaveBeenCalledTimes(1);
  });

  async function playOnWatchedSpeaker() {
    const play = jest.fn<() => void, Parameters<Audio['play']>>(() =>
      jest.fn()
    );
    const { services } = await startHeadlessPhone({
      adapters: { audio: { play } },
    });
    services.sound.tapes.setSleepMinutes(15);
    services.sound.tapes.play('rain');
    const [[cue, end]] = play.mock.calls;
    return {
      ...services,
      cue,
      end,
      stopOtherLayer: play.mock.results[1].value,
    };
  }

  test('runs out within a lap of its time even if no timer fires', async () => {
    const { sound, cue, end, stopOtherLayer } = await playOnWatchedSpeaker();
    const { seconds } = SOUND_FILES[cue.sound];
    const overrun = cue.laps * seconds - 15 * 60;
    expect(overrun).toBeGreaterThanOrEqual(0);
    expect(overrun).toBeLessThan(seconds);
    end();
    expect(stopOtherLayer).toHaveBeenCalled();
    expect(sound.tapes.get().tapeId).toBeNull();
  });

  test('that cannot play says so, and is not shown as playing', async () => {
    const { sound, notices, end } = await playOnWatchedSpeaker();
    end(new Error('resource not found'));
    expect(sound.tapes.get().tapeId).toBeNull();
    expect(notices.get()?.tone).toBe('problem');
  });
});

test.each([
  ['music', () => sound.enterRoom(), ['music_tatami']],
  ['a tape', () => sound.tapes.play('rain'), RAIN],
])(
  '%s gives way to an alarm until its chime is over',
  async (_, start, sounds) => {
    start();
    await ringAnAlarm();
    sound.playEffect('coin');
    expect(heard()).toEqual([]);
    await phone.wait(SOUND_FILES.alarm_chime.seconds * SECOND);
    expect(heard()).toEqual([]);
    await phone.wait(2 * SECOND);
    expect(heard()).toEqual(sounds);
  }
);

test('effects overlap but do not pile up, and are not played off the screen', async () => {
  for (const id of ['purr', 'coin', 'coin', 'coin'] as const)
    sound.playEffect(id);
  expect(heard()).toEqual(['purr', 'coin']);
  await phone.wait(3 * SECOND);
  phone.isOpen.set(false);
  sound.playEffect('coin');
  expect(heard()).toEqual([]);
});

test('deleting all data stops every sound and forgets the timer', async () => {
  sound.enterRoom();
  sound.tapes.setSleepMinutes(15);
  sound.tapes.play('rain');
  sound.playEffect('purr');
  await phone.services.settings.deleteAllData();
  expect(heard()).toEqual([]);
  expect(sound.tapes.get().sleepMinutes).toBeNull();
});
