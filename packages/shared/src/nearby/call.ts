// Carries a conversation both ways over one characteristic. The caller writes
// a message's chunks and reads the first chunk of the reply; for each further
// chunk it writes that chunk's number and reads again.

import { createJoiner, MAX_CHUNKS, splitMessage } from './chunks';
import { createConversation, type Home } from './conversation';
import type { Message } from './messages';

/** Enough for a greeting and an offer each way. */
const MAX_EXCHANGES = 6;

interface Mailbox {
  packetBytes: number;
  write(bytes: Uint8Array): Promise<void>;
  read(): Promise<Uint8Array>;
}

async function exchange(mailbox: Mailbox, message: Message): Promise<Message> {
  for (const chunk of splitMessage(message, mailbox.packetBytes))
    await mailbox.write(chunk);

  const join = createJoiner();
  for (let next = 1; next < MAX_CHUNKS; next++) {
    const reply = join(await mailbox.read());
    if (reply) return reply;
    await mailbox.write(Uint8Array.of(next));
  }
  throw new Error('The reply has no end');
}

/** Rejects if the link breaks or the peer talks nonsense. */
export async function call(home: Home, mailbox: Mailbox): Promise<void> {
  const replyTo = createConversation(home, true);
  let message: Message = { kind: 'hello', nickname: home.nickname };
  for (let turn = 0; turn < MAX_EXCHANGES; turn++) {
    const heard = await exchange(mailbox, message);
    message = await replyTo(heard);
    if (heard.kind === 'done' && message.kind === 'done') return;
  }
  throw new Error('The conversation has no end');
}

/** For one caller: takes each write, and gives what its next read should find. */
export function createAnswerer(home: Home) {
  const replyTo = createConversation(home, false);
  const join = createJoiner();
  let reply: Uint8Array[] = [];

  return async (written: Uint8Array): Promise<Uint8Array> => {
    const wanted = written.length === 1 ? written[0] : undefined;
    if (wanted === undefined) {
      const heard = join(written);
      reply = heard ? splitMessage(await replyTo(heard)) : [];
    }
    return reply[wanted ?? 0] ?? new Uint8Array();
  };
}
