// A cat's favourite spot, its closest friend, and what it did today.

import type { DiarySpot } from '@pawchime/shared/room/diary';
import { furniturePicture } from '@pawchime/shared/room/furniture/art';
import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CatSprite from '../../../components/CatSprite';
import PixelArt from '../../../components/PixelArt';
import Section from '../../../components/Section';
import type { Cat } from '../../../db/schema/cats';
import { useStore } from '../../../hooks/useStore';
import { SPACE } from '../../../theme/theme';
import { diaryLines } from './diaryLines';
import { useDiary } from './useDiary';

const SCALE = 2;
const PICTURE = { width: 108, height: 72 };
/** These spots are not furniture, so the cat shows what it does there. */
const POSE_AT = {
  sill: 'watchWindow',
  sunbeam: 'sprawl',
  floor: 'loaf',
} as const;

interface FavouriteProps {
  title: string;
  name: string;
  children: ReactNode;
}

function Favourite({ title, name, children }: FavouriteProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}: ${name}`}
      style={styles.favourite}
    >
      <AppText variant="small" color="muted" centered>
        {title}
      </AppText>
      <View style={styles.picture}>{children}</View>
      <AppText variant="label" centered>
        {name}
      </AppText>
    </Card>
  );
}

function FavouriteSpot({ cat, spot }: { cat: Cat; spot: DiarySpot }) {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const title = t('cats.favouriteSpot');
  if (spot.kind !== 'item') {
    return (
      <Favourite title={title} name={t(`cats.spot_${spot.kind}`)}>
        <CatSprite cat={cat} animation={POSE_AT[spot.kind]} scale={SCALE} />
      </Favourite>
    );
  }
  const { catalogId } = spot.item;
  const image = furniturePicture(catalogId);
  const scale = Math.min(
    SCALE,
    PICTURE.width / image.width,
    PICTURE.height / image.height
  );
  return (
    <Favourite title={title} name={furnitureKind(catalogId).names[language]}>
      <PixelArt image={image} scale={scale} />
    </Favourite>
  );
}

export default function CatDay({ cat }: { cat: Cat }) {
  const { t } = useTranslation();
  const cats = useStore(state => state.cats);
  const diary = useDiary(cat);
  if (!diary) return null;

  const friend = cats[diary.closestFriendId ?? ''];
  const lines = diaryLines(diary.entries, id => cats[id]?.name, t);
  return (
    <>
      <View style={styles.favourites}>
        <FavouriteSpot cat={cat} spot={diary.favouriteSpot} />
        <Favourite
          title={t('cats.closestFriend')}
          name={friend?.name ?? t('cats.you')}
        >
          <CatSprite
            cat={friend ?? cat}
            animation={friend ? 'sit' : 'petted'}
            scale={SCALE}
          />
        </Favourite>
      </View>
      {lines.length > 0 && (
        <Section title={t('cats.today')}>
          <Card>
            {lines.map(line => (
              <AppText key={line}>{line}</AppText>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  favourites: { flexDirection: 'row', gap: SPACE.s },
  favourite: { flex: 1, gap: SPACE.xs, padding: SPACE.m },
  picture: {
    height: PICTURE.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
