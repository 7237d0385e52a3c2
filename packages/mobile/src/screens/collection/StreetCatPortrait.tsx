// A street cat sitting still, or only its shape until it has been met.

import { catClip } from '@pawchime/shared/cats/catClip';
import { streetCatAppearance } from '@pawchime/shared/encounters/streetCats/kinds';
import type { StreetCatKind } from '@pawchime/shared/encounters/streetCats/types';
import PixelArt from '../../components/PixelArt';
import Silhouette from './Silhouette';

interface Props {
  kind: StreetCatKind;
  isMet: boolean;
  scale: number;
}

export default function StreetCatPortrait({ kind, isMet, scale }: Props) {
  const [image] = catClip(streetCatAppearance(kind), 'sit').frames;
  const Picture = isMet ? PixelArt : Silhouette;
  return image ? <Picture image={image} scale={scale} /> : null;
}
