// A phone with something in every kind of table, and the steps of a backup.

import type { Backup } from '@pawchime/mobile/src/services/backup/backup';
import {
  decodeBackup,
  encodeBackup,
} from '@pawchime/mobile/src/services/backup/backupFile';
import { drawingImage } from '@pawchime/shared/cats/drawing';
import { DEFAULT_LOOK } from '@pawchime/shared/cats/swatches';
import { NO_CORRECTIONS } from '@pawchime/shared/personality/corrections';
import { encodePng } from '@pawchime/shared/pixels/png';
import { addHistory } from '../../dev/samples/history';
import { SAMPLES } from '../../dev/samples/samples';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';
import type { Phone } from '../../dev/standIns/phone';

export function arm(phone: Phone, target: number, repeat = false) {
  return phone.services.alarms.arm({
    type: 'steps',
    target,
    label: '',
    punctual: true,
    repeat,
  });
}

export function addDrawnCat(phone: Phone, cells: string) {
  const drawing = cells.padEnd(1024, '.');
  return phone.services.cats.add({
    ...DEFAULT_LOOK,
    name: 'くろ🐈‍⬛"\\',
    personality: '愛睡覺\nShy.',
    habits: '',
    corrections: NO_CORRECTIONS,
    isAngel: true,
    drawing,
    png: Buffer.from(encodePng(drawingImage(drawing))).toString('base64'),
  });
}

export async function livedInPhone(seed = 1): Promise<Phone> {
  const phone = await startHeadlessPhone({ seed });
  await SAMPLES.home.add(phone);
  await addDrawnCat(phone, `${seed}a3f`.repeat(100));
  await addHistory(phone, 0.1);
  await arm(phone, 2000);
  return phone;
}

export async function everythingOn({ services, sprites }: Phone) {
  await services.idle();
  return {
    rows: await services.store.readContents(),
    files: sprites.files.get(),
  };
}

export async function saveFile(phone: Phone): Promise<Uint8Array> {
  return phone.backup.saved.get(await phone.services.backup.save());
}

export async function restoreFile(phone: Phone, file: Uint8Array) {
  phone.backup.offer(file);
  await phone.services.backup.restore(await phone.services.backup.choose());
  await phone.settle();
}

/** The file with other contents, under a checksum that matches them. */
export function altered(file: Uint8Array, change: (backup: Backup) => unknown) {
  const backup = decodeBackup(file);
  change(backup);
  return encodeBackup(backup);
}
