// Places and answers the calls in which two phones meet.

import { call, createAnswerer } from '@pawchime/shared/nearby/call';
import type { Home } from '@pawchime/shared/nearby/conversation';
import { NEARBY_MAILBOX } from '@pawchime/shared/nearby/messages';
import { SECOND } from '@pawchime/shared/time/localTime';
import { SaveError } from '../../db/store';
import type { Link, Stop } from '../../platform/radio/types';
import type { Core } from '../core/core';

const LONGEST_CALL_MS = 30 * SECOND;
// More than a phone's radio can hold links with.
const MAX_CALLERS = 16;

/** People walk out of reach and send nonsense. Only our own failure is worth a notice. */
function reportOwnFailure({ notices }: Core, error: unknown): void {
  if (error instanceof SaveError) notices.report(error);
}

export function placeCall(
  core: Core,
  home: Home,
  id: string,
  onEnd: (wasCompleted: boolean) => void
): Stop {
  let isOver = false;

  function stop(): void {
    isOver = true;
    cancelTimeout();
    hangUp();
  }

  function end(wasCompleted: boolean): void {
    if (isOver) return;
    stop();
    onEnd(wasCompleted);
  }

  async function talk(link: Link): Promise<void> {
    try {
      await call(home, {
        packetBytes: link.packetBytes,
        write: bytes => link.write(NEARBY_MAILBOX, bytes),
        async read() {
          const bytes = await link.read(NEARBY_MAILBOX);
          if (isOver) throw new Error('The call was ended');
          return bytes;
        },
      });
      end(true);
    } catch (error) {
      reportOwnFailure(core, error);
      end(false);
    }
  }

  const cancelTimeout = core.clock.after(LONGEST_CALL_MS, () => end(false));
  const hangUp = core.platform.radio.connect(
    id,
    'now',
    link => core.run(talk(link)),
    () => end(false)
  );
  return stop;
}

export function answerCalls(core: Core, home: Home): Stop {
  /** In order of last use, the stalest first. */
  const answerers = new Map<string, ReturnType<typeof createAnswerer>>();

  return core.platform.radio.serve(NEARBY_MAILBOX, (callerId, written) => {
    const answer = answerers.get(callerId) ?? createAnswerer(home);
    answerers.delete(callerId);
    answerers.set(callerId, answer);
    for (const stale of [...answerers.keys()].slice(0, -MAX_CALLERS))
      answerers.delete(stale);

    return answer(written).catch(error => {
      reportOwnFailure(core, error);
      answerers.delete(callerId);
      return new Uint8Array();
    });
  });
}
