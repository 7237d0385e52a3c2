// A street cat sitting still, or only its shape until it has been met.

import { catStill } from '@pawchime/shared/cats/catClip';
import type { StreetCatKind } from '@pawchime/shared/encounters/streetCats/types';
import PixelArt from '../../components/PixelArt';
import { useStore } from '../../hooks/useStore';
import { streetCatAppearance } from '../../services/encounters/collection';
import Silhouette from './Silhouette';

interface Props {
  kind: StreetCatKind;
  isMet: boolean;
  scale: number;
}

export default function StreetCatPortrait({ kind, isMet, scale }: Props) {
  const cat = useStore(state => streetCatAppearance(state, kind.id));
  const Picture = isMet ? PixelArt : Silhouette;
  return <Picture image={catStill(cat)} scale={scale} />;
}
