// Each write of a long day goes wrong in turn, and the app is killed there.
// The day must end exactly as it does when nothing goes wrong.

import { SaveError } from '@pawchime/mobile/src/db/store';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import { DAY } from './scriptedDay';

// This seed meets one street cat often enough to bring it home.
const SEED = 7;

const refuse = () => Promise.reject(new Error('database or disk is full'));

/** What happens in place of a commit, and of the one after it. */
const FAULTS = {
  'fails once': [refuse],
  'fails twice': [refuse, refuse],
  'is killed before its commit': [(_commit, die) => die()],
  'is killed just after its commit': [(commit, die) => commit().then(die)],
};

async function outcomeOf({ services, sprites, tray }) {
  const rows = await services.store.readContents();
  const roomName = id => rows.rooms.find(room => room.id === id)?.name;
  const files = sprites.files.get();
  return {
    cats: rows.cats.map(cat => [
      cat.name,
      cat.origin,
      roomName(cat.roomId),
      cat.drawing,
      files[cat.sprite],
    ]),
    files: Object.values(files),
    coins: rows.wallet[0].coins,
    days: rows.days,
    walks: rows.walks.map(walk => [walk.steps, walk.coinsEarned]),
    streetCats: rows.streetCats,
    souvenirs: rows.souvenirs.map(souvenir => souvenir.typeId),
    furniture: rows.furniture.map(item => [
      item.catalogId,
      roomName(item.roomId),
    ]),
    alerts: tray.posted
      .get()
      .filter(note => note.channel === 'alarm')
      .map(note => note.title),
  };
}

async function live(faultyWrite = Infinity, faults = []) {
  const phone = await startHeadlessPhone({ seed: SEED });
  let writes = 0;
  let onDeath;
  const die = () => {
    phone.kill();
    onDeath();
    return new Promise(() => {});
  };
  phone.disk.aroundCommit = commit =>
    faults[writes++ - faultyWrite]?.(commit, die) ?? commit();

  async function attempt([isDone, act]) {
    const state = phone.services.store.get();
    try {
      if (!isDone(state)) await act(phone.services, state, phone);
    } catch (error) {
      if (!(error instanceof SaveError)) throw error;
    }
    await phone.settle();
  }

  for (const step of DAY) {
    await phone.wait(5 * 60_000);
    const writesBefore = writes;
    await new Promise((resolve, reject) =>
      attempt(step).then((onDeath = resolve), reject)
    );
    if (writesBefore > faultyWrite || writes <= faultyWrite) continue;
    await phone.restart();
    await attempt(step);
  }
  return { writes, outcome: await outcomeOf(phone) };
}

let calm;
beforeAll(async () => void (calm = await live()));

test('the calm day rings, earns, spends and befriends', () => {
  expect(calm.outcome).toMatchObject({
    coins: 35,
    walks: [[7500, 75]],
    alerts: ['Lap', 'Lap', 'Turn around', 'Lap', 'Lap', 'Home', 'Lap'],
  });
  expect(calm.outcome.cats.flat()).toContain('street');
  expect(calm.outcome.souvenirs).not.toEqual([]);
});

test.each(Object.keys(FAULTS))(
  'nothing is lost or doubled when a write %s',
  async fault => {
    for (let write = 0; write < calm.writes; write++) {
      const { outcome } = await live(write, FAULTS[fault]);
      expect({ write, ...outcome }).toEqual({ write, ...calm.outcome });
    }
  },
  180_000
);
