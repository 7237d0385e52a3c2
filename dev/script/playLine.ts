// Acts out one line of a walk script on a pretend phone.

import { Refusal } from '@pawchime/mobile/src/services/core/refusal';
import type { Phone } from '../standIns/phone';
import { sendCounterPacket, switchCounterOff } from './counterLines';
import type { ScriptLine } from './walkScript';

async function act(phone: Phone, line: ScriptLine): Promise<void> {
  const { alarms, settings, store, walks } = phone.services;
  switch (line.event) {
    case 'setup':
    case 'change':
      if (line.timeZone) phone.clock.setTimeZone(line.timeZone);
      if (line.location) await phone.setPermission('location', line.location);
      if (line.strideCm) await settings.change({ strideCm: line.strideCm });
      return;
    case 'steps':
      return phone.pedometer.report({
        count: line.count,
        run: String(line.boot),
        meters: line.meters ?? undefined,
        ahead: line.ahead ?? undefined,
      });
    case 'fix':
      return phone.gps.report({
        lat: line.lat,
        lon: line.lon,
        accuracy: line.accuracy,
        at: phone.clock.now() + line.at - line.t,
      });
    case 'device':
      return sendCounterPacket(phone, line.count);
    case 'deviceOff':
      return switchCounterOff(phone);
    case 'arm': {
      const { label, type, target, punctual, repeat } = line;
      return alarms.arm({ label, type, target, punctual, repeat });
    }
    case 'startWalk':
      return walks.start();
    case 'endWalk':
      return walks.end();
    case 'restart':
      return phone.restart();
    default: {
      const alarm = Object.values(store.get().alarms).findLast(
        each => each.label === line.label
      );
      if (!alarm) return;
      return line.event === 'pause' || line.event === 'resume'
        ? alarms[line.event](alarm.id)
        : alarms.answer(alarm, line.event);
    }
  }
}

/** What the app refuses is shown in it, and the script goes on. */
export async function playLine(phone: Phone, line: ScriptLine): Promise<void> {
  try {
    await act(phone, line);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    phone.services.notices.report(error);
  }
  await phone.settle();
}
