// The widget on iOS, which runs in a process of its own. It counts taps in the
// props of its one timeline entry, and the app reads them when it next runs.

import type { PixelImage } from '@pawchime/shared/pixels/image';
import {
  widgetPicture,
  type WidgetPose,
} from '@pawchime/shared/widget/picture';
import { CAPTION } from '@pawchime/shared/widget/windowSeat';
import type * as Library from 'expo-widgets';
import { deepEqual } from 'fast-equals';
import {
  followInvitations,
  INVITATION_URL,
  type LinkSources,
} from './invitationLink';
import type { IosWidgetProps, Place } from './iosLayout';
import { POINTS_PER_PIXEL, type IosPictures } from './iosPictures';
import { pause } from './pause';
import {
  TALLIES_KEPT,
  type Tally,
  type Widget,
  type WidgetView,
} from './types';

/** Covers the largest small widget, of 177 points. Others show its middle. */
const PICTURE = { y: -30, width: 60, height: 60 };
/** The cat leans one way and then the other, so that every tap shows. */
const PETTED_POSES = [1, 3] as const;
/** Lets the launch, or the screen that made the change, draw first. */
const DRAW_AFTER_MS = 500;

function placeOf({ y, width, height }: typeof PICTURE): Place {
  return {
    width: width * POINTS_PER_PIXEL,
    height: height * POINTS_PER_PIXEL,
    drop: (y + height / 2) * POINTS_PER_PIXEL,
  };
}

async function sceneOf(
  { cat, label }: WidgetView,
  fileOf: (image: PixelImage) => string
): Promise<IosWidgetProps['scene']> {
  async function pictureOf(pose: WidgetPose) {
    // Touches are handled between one pose and the next.
    await pause(0);
    const save = (isNight: boolean) =>
      fileOf(widgetPicture(cat, pose, { ...PICTURE, isNight }));
    return { day: save(false), night: save(true) };
  }

  const sitting = await pictureOf('sitting');
  const petted = [];
  for (const pose of cat ? PETTED_POSES : [])
    petted.push(await pictureOf(pose));

  const invitation = {
    ...placeOf(CAPTION),
    url: INVITATION_URL,
    ink: CAPTION.ink,
  };
  return {
    label,
    wall: CAPTION.wall,
    place: placeOf(PICTURE),
    sitting,
    petted,
    ...(!cat && { invitation }),
  };
}

export function createIosWidget(
  widget: Pick<
    Library.Widget<IosWidgetProps>,
    'getTimeline' | 'updateSnapshot'
  >,
  pictures: IosPictures,
  links: LinkSources,
  newId: () => string
): Widget {
  async function read() {
    const [entry] = await widget.getTimeline();
    const { scene, tallies = '[]' } = entry?.props ?? {};
    return { scene, tallies: JSON.parse(tallies) as Tally[] };
  }

  function talliesFor(catId: string | undefined, tallies: Tally[]): Tally[] {
    if (!catId || catId === tallies.at(-1)?.catId) return tallies;
    const tapped = tallies.filter(tally => tally.count > 0);
    return [...tapped, { id: newId(), catId, count: 0 }].slice(-TALLIES_KEPT);
  }

  return {
    async show(view) {
      await pause(DRAW_AFTER_MS);
      const files: ReturnType<IosPictures['save']>[] = [];
      const scene = await sceneOf(view, image => {
        const file = pictures.save(image);
        files.push(file);
        return file.uri;
      });

      // A write replaces the tallies, so nothing slow may come between it and this read.
      const shown = await read();
      const tallies = talliesFor(view.cat?.id, shown.tallies);
      if (
        files.some(file => file.isNew) ||
        !deepEqual({ scene, tallies }, shown)
      )
        widget.updateSnapshot({ scene, tallies: JSON.stringify(tallies) });
      pictures.keepOnly(files.map(file => file.uri));
    },
    tallies: async () => (await read()).tallies,
    async clear() {
      widget.updateSnapshot({});
      pictures.keepOnly([]);
    },
    // The library announces a tap only inside the widget's process.
    onTap() {},
    onInvitationOpened: listener => followInvitations(links, listener),
  };
}
