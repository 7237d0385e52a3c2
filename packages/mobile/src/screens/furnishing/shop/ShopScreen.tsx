// The furniture for sale, a category at a time.

import { FURNITURE } from '@pawchime/shared/room/furniture/catalog';
import type { FurnitureKind } from '@pawchime/shared/room/furniture/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import CoinPill from '../../../components/CoinPill';
import Screen from '../../../components/Screen';
import { useStore } from '../../../hooks/useStore';
import { SPACE } from '../../../theme/theme';
import ChoiceStrip from '../ChoiceStrip';
import ShopCard from './ShopCard';

const GROUPS = [...new Set(FURNITURE.map(kind => kind.group))];

export default function ShopScreen() {
  const { t } = useTranslation();
  const coins = useStore(state => state.wallet.coins);
  const [group, setGroup] = useState<FurnitureKind['group']>('rest');
  const kinds = FURNITURE.filter(kind => kind.group === group).sort(
    (a, b) => a.price - b.price
  );

  return (
    <Screen
      title={t('furnishing.shop')}
      headerEnd={<CoinPill coins={coins} />}
      scrolls={false}
    >
      <ChoiceStrip
        label={t('furnishing.groups')}
        choices={GROUPS}
        nameOf={choice => t(`furnishing.group_${choice}`)}
        value={group}
        onChange={setGroup}
      />
      <FlatList
        key={group}
        data={kinds}
        renderItem={({ item }) => <ShopCard kind={item} />}
        numColumns={2}
        initialNumToRender={3}
        maxToRenderPerBatch={1}
        windowSize={3}
        ListFooterComponent={
          <AppText variant="small" color="muted" centered style={styles.note}>
            {t('furnishing.earning')}
          </AppText>
        }
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.m },
  note: { padding: SPACE.l },
});
