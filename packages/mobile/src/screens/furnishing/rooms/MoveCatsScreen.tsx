// Moves any number of cats into one room.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CatSprite from '../../../components/CatSprite';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import { MASCOT } from '../../../config/mascot';
import { useServices } from '../../../context/ServicesContext';
import type { State } from '../../../db/state';
import { useAction } from '../../../hooks/useAction';
import { useStore } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { roomName } from '../../../services/rooms/roomName';
import { roomToMoveInto } from '../../../services/rooms/roomService';
import { SPACE } from '../../../theme/theme';
import ChoiceStrip from '../ChoiceStrip';
import TickRow from './TickRow';

/** The current room, unless every cat is in it already. */
function likelyDestination(state: State): string {
  const here = state.settings.currentRoomId;
  const areAllHere = Object.values(state.cats).every(
    cat => cat.roomId === here
  );
  return areAllHere ? (roomToMoveInto(state, here)?.id ?? here) : here;
}

export default function MoveCatsScreen({
  navigation,
}: ScreenProps<'MoveCats'>) {
  const { t } = useTranslation();
  const { rooms, notices, store } = useServices();
  const roomsById = useStore(state => state.rooms);
  const [likelyId] = useState(() => likelyDestination(store.get()));
  const [destinationId, setDestinationId] = useState(likelyId);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const candidates = useStore(state =>
    Object.values(state.cats).filter(cat => cat.roomId !== destinationId)
  );
  const candidateIds = candidates.map(cat => cat.id);
  const moverIds = tickedIds.filter(id => candidateIds.includes(id));
  const count = moverIds.length;
  const areAllTicked = count === candidates.length;

  function nameOf(roomId: string): string {
    const room = roomsById[roomId];
    return room ? roomName(room, t) : '';
  }

  function toggle(catId: string) {
    setTickedIds(ids =>
      ids.includes(catId) ? ids.filter(id => id !== catId) : [...ids, catId]
    );
  }

  const handleMove = useAction(async () => {
    await rooms.moveCats(moverIds, destinationId);
    notices.show({
      tone: 'info',
      text: t('furnishing.moved', { count, name: nameOf(destinationId) }),
    });
    navigation.goBack();
  });

  return (
    <Screen
      title={t('furnishing.moveCats')}
      scrolls={false}
      footer={
        <Button
          icon="paw"
          label={
            count > 0
              ? t('furnishing.move', { count })
              : t('furnishing.moveCats')
          }
          disabled={count === 0}
          onPress={handleMove}
        />
      }
    >
      <AppText
        role="heading"
        variant="label"
        color="muted"
        style={styles.destination}
      >
        {t('furnishing.moveTo')}
      </AppText>
      <ChoiceStrip
        label={t('furnishing.moveTo')}
        choices={[...new Set([likelyId, ...Object.keys(roomsById)])]}
        nameOf={nameOf}
        value={destinationId}
        onChange={setDestinationId}
      />
      {candidates.length > 0 && (
        <View style={styles.movers}>
          <AppText
            role="heading"
            variant="label"
            color="muted"
            style={styles.question}
          >
            {t('furnishing.whoMoves')}
          </AppText>
          <Button
            variant="quiet"
            label={t(
              areAllTicked ? 'furnishing.chooseNone' : 'furnishing.chooseAll'
            )}
            onPress={() => setTickedIds(areAllTicked ? [] : candidateIds)}
          />
        </View>
      )}
      <FlatList
        data={candidates}
        renderItem={({ item: cat }) => (
          <Card style={styles.cat}>
            <TickRow
              role="checkbox"
              leading={<CatSprite cat={cat} scale={1.55} />}
              title={cat.name}
              subtitle={nameOf(cat.roomId)}
              isOn={moverIds.includes(cat.id)}
              onPress={() => toggle(cat.id)}
            />
          </Card>
        )}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={3}
        ListEmptyComponent={
          <EmptyState
            picture={<CatSprite cat={MASCOT} animation="loaf" scale={4} />}
            title={t('furnishing.allHereTitle')}
            body={t('furnishing.allHereBody')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  destination: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  movers: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
  },
  question: { flex: 1 },
  list: { paddingHorizontal: SPACE.l },
  cat: { paddingVertical: 0, marginBottom: SPACE.s },
});
