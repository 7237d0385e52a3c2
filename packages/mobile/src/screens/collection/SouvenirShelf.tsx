// Wooden shelves with a place for every souvenir. Duplicates stack.

import { souvenirArt } from '@pawchime/shared/encounters/souvenirs/art';
import { SOUVENIRS } from '@pawchime/shared/encounters/souvenirs/catalog';
import type { Souvenir } from '@pawchime/shared/encounters/souvenirs/types';
import { PALETTE } from '@pawchime/shared/pixels/palette';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import PixelArt from '../../components/PixelArt';
import Touchable from '../../components/Touchable';
import { useStore } from '../../hooks/useStore';
import { countByType } from '../../services/encounters/collection';
import { SPACE } from '../../theme/theme';
import Silhouette from './Silhouette';

const SCALE = 3;

interface PlaceProps {
  souvenir: Souvenir;
  count: number;
  isInRoom: boolean;
}

function Place({ souvenir: { id, names }, count, isInRoom }: PlaceProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const name = useStore(state => names[state.settings.language]);
  if (count === 0) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('street.notFound')}
        style={styles.place}
      >
        <Silhouette image={souvenirArt(id)} scale={SCALE} />
        <View style={styles.plank} />
        <View style={styles.tag} />
      </View>
    );
  }
  return (
    <Touchable
      label={[
        name,
        t('street.owned', { count }),
        isInRoom && t('street.inRoom'),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigate('Souvenir', { typeId: id })}
      style={styles.place}
    >
      <PixelArt image={souvenirArt(id)} scale={SCALE} />
      <View style={styles.plank} />
      <View style={styles.tag}>
        {isInRoom && <Icon name="sofa" color="progress" />}
        {count > 1 && (
          <AppText variant="label" color="muted">
            ×{count}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export default function SouvenirShelf() {
  const { t } = useTranslation();
  const found = Object.values(useStore(state => state.souvenirs));
  const counts = countByType(found);
  const inRooms = countByType(found.filter(each => each.roomId !== null));
  return (
    <>
      <AppText color="muted">
        {counts.size === 0
          ? t('street.noSouvenirs')
          : t('street.souvenirTally', {
              found: counts.size,
              all: SOUVENIRS.length,
            })}
      </AppText>
      <Card style={styles.shelves}>
        {SOUVENIRS.map(souvenir => (
          <Place
            key={souvenir.id}
            souvenir={souvenir}
            count={counts.get(souvenir.id) ?? 0}
            isInRoom={inRooms.has(souvenir.id)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  shelves: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingVertical: SPACE.s,
  },
  place: { width: '25%', alignItems: 'center', paddingTop: SPACE.s },
  plank: {
    alignSelf: 'stretch',
    height: 3 * SCALE,
    backgroundColor: PALETTE.wood[3],
    borderTopWidth: SCALE,
    borderTopColor: PALETTE.wood[4],
    borderBottomWidth: SCALE,
    borderBottomColor: PALETTE.wood[2],
  },
  tag: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 2,
    minHeight: SPACE.xl,
  },
});
