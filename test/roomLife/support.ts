// A phone with the sample home on it, and a language model that tests script.

import type { Cat } from '@pawchime/mobile/src/db/schema/cats';
import type { SpeechModel } from '@pawchime/mobile/src/platform/speech/types';
import type { SpeechRequest } from '@pawchime/shared/speech/types';
import { SAMPLES } from '../../dev/samples/samples';
import { startHeadlessPhone } from '../../dev/standIns/headlessPhone';

export function fakeModel(answer: SpeechModel['reply']) {
  const requests: SpeechRequest[] = [];
  const reply: SpeechModel['reply'] = request => {
    requests.push(request);
    return answer(request);
  };
  return { reply, requests };
}

/** Lets every promise that is ready settle. */
export const flush = () => new Promise(setImmediate);

/** One cat with a bed, a box and a bowl, and somebody watching. */
export async function watchCat(
  changes: Partial<Cat> = {},
  speechModel?: SpeechModel
) {
  const phone = await startHeadlessPhone(
    speechModel && { adapters: { speechModel } }
  );
  const { store, roomLife } = phone.services;
  await SAMPLES.cat.add(phone);
  const [id] = Object.keys(store.get().cats);
  const edit = (edits: Partial<Cat>) =>
    store.update(draft => void Object.assign(draft.cats[id], edits));
  await edit({ personality: '', habits: '', ...changes });
  const stopWatching = roomLife.watch();
  await flush();
  return {
    phone,
    store,
    roomLife,
    id,
    edit,
    stopWatching,
    view: () => roomLife.scene.get()!.cats[0],
    /** The line that is on show before the tap's first await. */
    async tap(): Promise<string> {
      const saved = roomLife.pet(id);
      const { line } = roomLife.remark.get()!;
      await saved;
      await flush();
      return line;
    },
  };
}
