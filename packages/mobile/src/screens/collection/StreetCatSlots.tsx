// The sixteen slots: a silhouette, a cat that was met, or a friend.

import { HEART_BADGE, RARITY_BADGES } from '@pawchime/shared/encounters/badges';
import { isFriend } from '@pawchime/shared/encounters/friendship';
import { STREET_CATS } from '@pawchime/shared/encounters/streetCats/kinds';
import type { StreetCatKind } from '@pawchime/shared/encounters/streetCats/types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import DeferredCat from '../../components/DeferredCat';
import MeterBar from '../../components/MeterBar';
import PixelArt from '../../components/PixelArt';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useStore } from '../../hooks/useStore';
import { RADIUS, SPACE } from '../../theme/theme';
import StreetCatPortrait from './StreetCatPortrait';

const NARROWEST_SLOT = 84;

function Slot({ kind }: { kind: StreetCatKind }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { navigate } = useNavigation();
  const name = useStore(state => kind.names[state.settings.language]);
  const progress = useStore(state => state.streetCats[kind.id]);
  const isBefriended = isFriend(progress);
  const standing = isBefriended
    ? t('street.friend')
    : `${t('street.familiarity')} ${progress?.familiarity}`;
  return (
    <Touchable
      label={
        progress
          ? `${name}, ${standing}`
          : `${t('street.unknown')}, ${t(`street.${kind.rarity}`)}`
      }
      onPress={() => navigate('StreetCat', { kindId: kind.id })}
      style={[
        styles.slot,
        { borderColor: colors.border },
        progress ? { backgroundColor: colors.card } : styles.unknown,
        isBefriended && {
          backgroundColor: colors.noticeSurface,
          borderColor: colors.accentEdge,
        },
      ]}
    >
      <PixelArt image={RARITY_BADGES[kind.rarity]} scale={1} />
      <DeferredCat scale={2}>
        <StreetCatPortrait kind={kind} isMet={Boolean(progress)} scale={2} />
      </DeferredCat>
      <AppText variant="label" color={progress ? 'text' : 'muted'} centered>
        {progress ? name : t('street.unknownName')}
      </AppText>
      <View aria-hidden style={[styles.standing, isBefriended && styles.heart]}>
        {isBefriended && <PixelArt image={HEART_BADGE} scale={2} />}
        {progress && !isBefriended && (
          <MeterBar label={standing} value={progress.familiarity} />
        )}
      </View>
    </Touchable>
  );
}

export default function StreetCatSlots() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const met = useStore(state => Object.values(state.streetCats));
  const gridWidth = width - 2 * (SPACE.l - SPACE.xs);
  const columns = Math.max(
    1,
    Math.floor(gridWidth / (NARROWEST_SLOT * Math.max(1, fontScale)))
  );
  return (
    <>
      <AppText color="muted">
        {met.length === 0
          ? t('street.noCats')
          : t('street.catTally', {
              met: met.length,
              all: STREET_CATS.length,
              friends: met.filter(isFriend).length,
            })}
      </AppText>
      <View style={styles.grid}>
        {STREET_CATS.map(kind => (
          <View
            key={kind.id}
            style={[styles.cell, { width: Math.floor(gridWidth / columns) }]}
          >
            <Slot kind={kind} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACE.s,
    paddingBottom: SPACE.xs,
    gap: 2,
    borderWidth: 1,
    borderRadius: RADIUS.m,
  },
  unknown: { borderStyle: 'dashed' },
  standing: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    height: SPACE.l,
    marginHorizontal: SPACE.m,
  },
  heart: { alignItems: 'center' },
});
