// A piece of furniture alone, as large as stays sharp within a square.

import { furniturePicture } from '@pawchime/shared/room/furniture/art';
import PixelArt from '../../components/PixelArt';

/** Beyond this, a bowl would look coarse beside a sofa. */
const LARGEST_SCALE = 3;

export default function ItemPicture({
  catalogId,
  size,
}: {
  catalogId: string;
  size: number;
}) {
  const picture = furniturePicture(catalogId);
  const scale = Math.min(
    LARGEST_SCALE,
    size / Math.max(picture.width, picture.height)
  );
  return <PixelArt image={picture} scale={scale} />;
}
