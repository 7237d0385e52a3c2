// One item on the shop's shelves: its picture, use and price.

import type { FurnitureKind } from '@pawchime/shared/room/furniture/types';
import { FISH_COIN } from '@pawchime/shared/room/scenery/effects';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import Deferred from '../../../components/Deferred';
import PixelArt from '../../../components/PixelArt';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useStore } from '../../../hooks/useStore';
import {
  countOwned,
  stepsToAfford,
} from '../../../services/rooms/furnitureService';
import { RADIUS, SPACE } from '../../../theme/theme';
import ItemPicture from '../ItemPicture';
import { itemUses } from './itemUses';

/** Of the screen's width. */
const PICTURE_SHARE = 0.345;

export default memo(function ShopCard({ kind }: { kind: FurnitureKind }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const size = Math.round(useWindowDimensions().width * PICTURE_SHARE);
  const { name, owned, steps } = useStore(state => ({
    name: kind.names[state.settings.language],
    owned: countOwned(state, kind.id),
    steps: stepsToAfford(state, kind.price),
  }));
  const use = t(itemUses(kind)[0] ?? `furnishing.layer_${kind.layer}`);
  const price = t('common.coins', { count: kind.price });
  const stepsToGo = steps > 0 && t('furnishing.stepsToGo', { count: steps });
  const stock = owned > 0 && t('furnishing.owned', { owned });

  return (
    <View style={styles.cell}>
      <Touchable
        label={[name, use, price, stepsToGo, stock].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ShopItem', { catalogId: kind.id })}
        style={[
          styles.card,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <View
          style={[
            styles.shelf,
            { height: size + SPACE.s, backgroundColor: colors.inset },
          ]}
        >
          <Deferred>
            <ItemPicture catalogId={kind.id} size={size} />
          </Deferred>
        </View>
        <View style={styles.words}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="small" color="muted">
            {use}
          </AppText>
          {stepsToGo && (
            <AppText variant="small" color="link">
              {stepsToGo}
            </AppText>
          )}
        </View>
        <View style={styles.price}>
          <PixelArt image={FISH_COIN} scale={1.55} />
          <AppText variant="speech" style={styles.amount}>
            {kind.price}
          </AppText>
          {stock && (
            <AppText variant="small" color="progress">
              {stock}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { width: '50%', padding: SPACE.xs },
  card: {
    flexGrow: 1,
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.l,
  },
  shelf: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.m,
  },
  words: { flexGrow: 1, paddingHorizontal: SPACE.s, paddingTop: SPACE.s },
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
    padding: SPACE.s,
  },
  amount: { flexGrow: 1 },
});
