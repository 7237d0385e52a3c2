// One drawing of the Android widget. The picture is SVG, because the library
// smooths bitmaps, and each art pixel covers whole device pixels.

import type { PixelImage } from '@pawchime/shared/pixels/image';
import { tracePaths } from '@pawchime/shared/pixels/paths';
import {
  widgetPicture,
  type WidgetPose,
} from '@pawchime/shared/widget/picture';
import { CAPTION, STAGE_SIZE } from '@pawchime/shared/widget/windowSeat';
import type * as Library from 'react-native-android-widget';
import { RADIUS } from '../../theme/theme';
import { INVITATION_URL } from './invitationLink';
import type { WidgetView } from './types';

const CAPTION_FONT_PIXELS = 5;

interface Drawing extends WidgetView {
  /** New for each drawing. A click hands it back. */
  id: string;
  pose: WidgetPose;
}

function svgOf(
  image: PixelImage,
  scale: number,
  width: number,
  height: number
): string {
  const paths = tracePaths(image).map(
    ({ fill, d }) => `<path fill="${fill}" d="${d}"/>`
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><g transform="scale(${scale})">${paths.join('')}</g></svg>`;
}

export function androidLayout(
  { OverlapWidget, SvgWidget, TextWidget }: typeof Library,
  { id, cat, label, pose }: Drawing,
  info: Library.WidgetInfo
): Library.WidgetRepresentation {
  const { density } = info.screenInfo;
  const width = Math.round(info.width * density);
  const height = Math.round(info.height * density);
  const scale = Math.max(1, Math.floor(Math.min(width, height) / STAGE_SIZE));
  const columns = Math.ceil(width / scale);
  const rows = Math.ceil(height / scale);
  const inDp = (pixels: number) => (pixels * scale) / density;
  const picture = (isNight: boolean) =>
    widgetPicture(cat, pose, { width: columns, height: rows, isNight });
  const fill = { width: 'match_parent', height: 'match_parent' } as const;

  const layout = (isNight: boolean) => (
    <OverlapWidget
      accessibilityLabel={label}
      clickAction={cat ? 'PET' : 'OPEN_URI'}
      clickActionData={
        cat ? { id, catId: cat.id } : { uri: `${INVITATION_URL}?${id}` }
      }
      style={{ ...fill, borderRadius: RADIUS.xl, overflow: 'hidden' }}
    >
      <SvgWidget
        svg={svgOf(picture(isNight), scale, width, height)}
        style={fill}
      />
      {!cat && (
        <TextWidget
          text={label}
          maxLines={1}
          allowFontScaling={false}
          style={{
            width: 'match_parent',
            height: inDp(CAPTION.height),
            marginTop: inDp((rows >> 1) + CAPTION.y),
            color: CAPTION.ink,
            fontSize: inDp(CAPTION_FONT_PIXELS),
            fontWeight: 'bold',
            textAlign: 'center',
          }}
        />
      )}
    </OverlapWidget>
  );
  return { light: layout(false), dark: layout(true) };
}
