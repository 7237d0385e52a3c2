// Builds and starts the app's use cases. They run with or without a screen.

import type { Platform } from '../platform/types';
import { createAlarmService } from './alarms/alarmService';
import { startRinger } from './alarms/ringer';
import { createBackupService } from './backup/backupService';
import { createCatService } from './cats/catService';
import { createCore } from './core/core';
import { createDeviceService } from './devices/deviceService';
import { createEncounterService } from './encounters/encounterService';
import { createNearbyService } from './nearby/nearbyService';
import { createPocketService } from './pocket/pocketService';
import { createRoomLifeService } from './roomLife/roomLifeService';
import { createRoomService } from './rooms/roomService';
import { createSettingsService } from './settingsService';
import { createSoundService } from './sound/soundService';
import { createOdometerService } from './walking/odometerService';
import { createSourceService } from './walking/sourceService';
import { createWalkService } from './walking/walkService';
import { createWatchService } from './watch/watchService';
import { createWidgetService } from './widget/widgetService';

export async function startServices(platform: Platform) {
  const core = await createCore(platform);
  const odometer = createOdometerService(core);
  const sources = createSourceService({ ...core, odometer });
  const counting = { ...core, odometer, sources };
  const walking = {
    ...counting,
    alarms: createAlarmService(counting),
    walks: createWalkService(counting),
    encounters: createEncounterService(core),
    settings: createSettingsService(core),
  };
  await startRinger(walking);
  const inPocket = { ...walking, pocket: createPocketService(walking) };
  const base = { ...inPocket, sound: createSoundService(inPocket) };

  const services = {
    ...base,
    cats: createCatService(base),
    rooms: createRoomService(base),
    roomLife: createRoomLifeService(base),
    devices: createDeviceService(base),
    nearby: createNearbyService(base),
    widget: createWidgetService(base),
    backup: createBackupService(base),
  };
  createWatchService(services);

  await core.lifecycle.start();
  platform.notifier.onResponse(response => {
    core.run(core.notifications.respond(response));
    return core.idle();
  });
  return services;
}

export type Services = Awaited<ReturnType<typeof startServices>>;
