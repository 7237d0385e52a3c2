// One item up close: what it is good for, buying it, and placing it at once.

import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import { EFFECTS } from '@pawchime/shared/room/scenery/effects';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CoinPill from '../../../components/CoinPill';
import MeterBar from '../../../components/MeterBar';
import Row from '../../../components/Row';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import Sprite from '../../../components/Sprite';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useStore } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import {
  countOwned,
  stepsToAfford,
} from '../../../services/rooms/furnitureService';
import { SPACE } from '../../../theme/theme';
import ItemShowcase from './ItemShowcase';
import { itemUses } from './itemUses';

export default function ShopItemScreen({
  route,
  navigation,
}: ScreenProps<'ShopItem'>) {
  const { t } = useTranslation();
  const { rooms, sound, platform } = useServices();
  const kind = furnitureKind(route.params.catalogId);
  const { price, columns, rows } = kind;
  const uses = itemUses(kind).map(use => t(use));
  const [itemId] = useState(() => platform.system.newId());
  const { name, coins, steps, owned, isBought } = useStore(state => ({
    name: kind.names[state.settings.language],
    coins: state.wallet.coins,
    steps: stepsToAfford(state, price),
    owned: countOwned(state, kind.id),
    isBought: itemId in state.furniture,
  }));

  const handleBuy = useAction(async () => {
    await rooms.buy(itemId, kind.id);
    sound.playEffect('coin');
    AccessibilityInfo.announceForAccessibility(t('furnishing.bought'));
  });

  // A full room is opened too, since that is where space can be made.
  const handlePlace = useAction(() =>
    rooms
      .place(itemId)
      .finally(() => navigation.replace('Decorate', { itemId }))
  );

  function renderFooter() {
    if (isBought)
      return (
        <>
          <Button
            variant="quiet"
            label={t('furnishing.keepShopping')}
            onPress={navigation.goBack}
          />
          <Button
            icon="move"
            label={t('furnishing.placeNow')}
            onPress={handlePlace}
          />
        </>
      );
    if (steps === 0)
      return (
        <Button
          icon="fish"
          label={t('furnishing.buy', { price })}
          onPress={handleBuy}
        />
      );
    const saved = t('furnishing.saved', { coins, price });
    return (
      <Card style={styles.saving}>
        <AppText variant="strong">
          {t('furnishing.stepsToGo', { count: steps })}
        </AppText>
        <MeterBar label={saved} value={Math.floor((100 * coins) / price)} />
        <AppText variant="small" color="muted">
          {saved}
        </AppText>
      </Card>
    );
  }

  return (
    <Screen
      title={t('furnishing.shop')}
      headerEnd={<CoinPill coins={coins} />}
      footer={renderFooter()}
    >
      <View>
        <ItemShowcase kind={kind} />
        {isBought && (
          <View style={styles.celebration}>
            <Sprite clip={EFFECTS.confetti} scale={3} />
            <Card fill="paper" style={styles.ribbon}>
              <AppText variant="title" color="onPaper">
                {t('furnishing.bought')}
              </AppText>
            </Card>
          </View>
        )}
      </View>
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <RowList>
        {uses.length > 0 && (
          <Row
            icon="paw"
            title={t('furnishing.goodFor')}
            subtitle={uses.join(' · ')}
          />
        )}
        <Row
          icon="grid-3x3"
          title={t(`furnishing.layer_${kind.layer}`)}
          subtitle={t('furnishing.size', { columns, rows })}
        />
        {owned > 0 && (
          <Row icon="archive" title={t('furnishing.owned', { owned })} />
        )}
      </RowList>
      <AppText variant="small" color="muted" centered>
        {t('furnishing.earning')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saving: { gap: SPACE.xs, paddingVertical: SPACE.m },
  celebration: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.m,
  },
  ribbon: { paddingVertical: SPACE.xs },
});
