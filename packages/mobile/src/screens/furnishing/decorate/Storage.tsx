// The furniture that is put away, a tile for each kind, and the way to the shop.

import { FURNITURE } from '@pawchime/shared/room/furniture/catalog';
import type { FurnitureKind } from '@pawchime/shared/room/furniture/types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useStore } from '../../../hooks/useStore';
import { RADIUS, SPACE } from '../../../theme/theme';
import ItemPicture from '../ItemPicture';

const TILE = 72;

export default function Storage({
  onTakeOut,
}: {
  onTakeOut(itemId: string): void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const language = useStore(state => state.settings.language);
  const items = useStore(state =>
    Object.values(state.furniture).filter(item => item.roomId === null)
  );
  const storedOf = (kind: FurnitureKind) =>
    items.filter(item => item.catalogId === kind.id);

  function renderKind({ item: kind }: { item: FurnitureKind }) {
    const stored = storedOf(kind);
    const [first] = stored;
    return (
      <Touchable
        label={t('furnishing.placeStored', {
          name: kind.names[language],
          stored: stored.length,
        })}
        onPress={() => first && onTakeOut(first.id)}
        style={[styles.tile, { backgroundColor: colors.inset }]}
      >
        <ItemPicture catalogId={kind.id} size={TILE - SPACE.xs} />
        {stored.length > 1 && (
          <View style={[styles.count, { backgroundColor: colors.card }]}>
            <AppText variant="small">×{stored.length}</AppText>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.storage}>
      <AppText role="heading" variant="label" color="muted">
        {t('furnishing.storage')}
      </AppText>
      <View style={styles.shelf}>
        {items.length > 0 ? (
          <FlatList
            horizontal
            showsHorizontalScrollIndicator={false}
            data={FURNITURE.filter(kind => storedOf(kind).length > 0)}
            renderItem={renderKind}
            initialNumToRender={4}
            windowSize={3}
          />
        ) : (
          <AppText color="muted" style={styles.empty}>
            {t('furnishing.storageEmpty')}
          </AppText>
        )}
        <Touchable
          label={t('furnishing.shop')}
          onPress={() => navigation.navigate('Shop', undefined, { pop: true })}
          style={[
            styles.tile,
            styles.shop,
            { backgroundColor: colors.card, borderColor: colors.border },
          ]}
        >
          <Icon name="store" color="link" />
          <AppText variant="small">{t('furnishing.shop')}</AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  storage: { gap: SPACE.xs, paddingHorizontal: SPACE.l },
  shelf: { flexDirection: 'row', gap: SPACE.s },
  tile: {
    minWidth: TILE,
    height: TILE,
    marginRight: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.m,
  },
  count: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.m,
  },
  empty: { flex: 1 },
  shop: { marginRight: 0, borderWidth: 1 },
});
