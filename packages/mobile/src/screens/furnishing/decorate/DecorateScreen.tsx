// Arranges the current room's furniture. Every move is saved as it is made.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type LayoutRectangle,
} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/ServicesContext';
import { useStore } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { SPACE, TOUCH_TARGET } from '../../../theme/theme';
import { frameRoom } from '../../room/roomFrame';
import DecorateScene from './DecorateScene';
import ItemTools from './ItemTools';
import { placeOf } from './placeOf';
import Storage from './Storage';
import { useArranging } from './useArranging';

/** Points of wall kept free for the hint, which may overlap the room a little. */
const HINT_ROOM = 20;

export default function DecorateScreen({
  route,
  navigation,
}: ScreenProps<'Decorate'>) {
  const { t } = useTranslation();
  const { notices } = useServices();
  const room = useStore(state => state.rooms[state.settings.currentRoomId]);
  const language = useStore(state => state.settings.language);
  const arranging = useArranging(route.params?.itemId);
  const { items, selected, dragged, refusal } = arranging;
  const [stage, setStage] = useState<LayoutRectangle>();

  function chooseHint(): string {
    if (refusal) return notices.explain(refusal);
    if (dragged) return t('furnishing.fits');
    if (selected) return placeOf(selected, t, language);
    return t(items.length > 0 ? 'furnishing.dragHint' : 'furnishing.emptyHint');
  }
  const hint = chooseHint();

  useEffect(() => AccessibilityInfo.announceForAccessibility(hint), [hint]);
  // On iOS, dragging furniture to the right would also swipe the screen away.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation]
  );

  return (
    <Screen
      title={t('furnishing.decorate')}
      scrolls={false}
      // At the bottom it would shrink the room by a whole size on a small phone.
      headerEnd={
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('Tabs', { screen: 'LivingRoom' })}
          style={styles.done}
        />
      }
    >
      <View
        style={styles.stage}
        onLayout={event => setStage(event.nativeEvent.layout)}
      >
        {room && stage && stage.height > 0 && (
          <DecorateScene
            backgroundId={room.backgroundId}
            frame={frameRoom({ ...stage, top: HINT_ROOM, bottom: 0 })}
            arranging={arranging}
          />
        )}
        <Card fill={refusal ? 'dangerSurface' : 'card'} style={styles.hint}>
          <AppText variant="small" color={refusal ? 'danger' : 'text'} centered>
            {hint}
          </AppText>
        </Card>
      </View>
      <View style={styles.tray}>
        {selected ? (
          <ItemTools item={selected} arranging={arranging} />
        ) : (
          <Storage onTakeOut={arranging.takeOut} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  done: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.l },
  stage: { flex: 1, alignItems: 'center' },
  hint: {
    margin: SPACE.xs,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    pointerEvents: 'none',
  },
  // One height for both trays, so that picking an item up does not move the room.
  tray: { minHeight: 2 * TOUCH_TARGET + SPACE.s, marginVertical: SPACE.m },
});
