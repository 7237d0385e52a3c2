// Every room side by side, and what can be done with the current one.

import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import SwitchRow from '../../../components/SwitchRow';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useAction } from '../../../hooks/useAction';
import { useStore } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { RADIUS, SPACE } from '../../../theme/theme';
import PlayingTapeCallout from '../tapes/PlayingTapeCallout';
import RoomCard, { ROOM_CARD_WIDTH } from './RoomCard';

const CARD_STEP = ROOM_CARD_WIDTH + SPACE.l;

export default function RoomsScreen({ navigation }: ScreenProps<'Rooms'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { rooms, settings, run } = useServices();
  const all = useStore(state => Object.values(state.rooms));
  const { currentRoomId, isMusicMuted } = useStore(state => state.settings);
  const hasCats = useStore(state => Object.keys(state.cats).length > 0);
  const hasOneRoom = all.length === 1;

  const handleAdd = useAction(async () => {
    await rooms.checkCanAdd();
    navigation.navigate('RoomEditor');
  });

  return (
    <Screen
      title={t('furnishing.rooms')}
      headerEnd={
        !hasOneRoom && (
          <IconButton
            icon="plus"
            label={t('furnishing.addRoom')}
            onPress={handleAdd}
          />
        )
      }
      footer={
        <Button
          icon="sofa"
          label={t('furnishing.decorate')}
          onPress={() => navigation.navigate('Decorate')}
        />
      }
    >
      <FlatList
        // Starts again at the current room when one is added or removed.
        key={all.length}
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('furnishing.rooms')}
        data={all}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <RoomCard room={item} />
          </View>
        )}
        getItemLayout={(_, index) => ({
          index,
          length: CARD_STEP,
          offset: CARD_STEP * index,
        })}
        initialScrollIndex={all.findIndex(room => room.id === currentRoomId)}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        windowSize={3}
        ListFooterComponent={
          hasOneRoom ? (
            <Touchable
              label={t('furnishing.addRoom')}
              onPress={handleAdd}
              style={[styles.vacancy, { borderColor: colors.border }]}
            >
              <Icon name="plus" color="link" size={48} />
              <AppText variant="label" color="link" centered>
                {t('furnishing.addRoom')}
              </AppText>
            </Touchable>
          ) : null
        }
        ListFooterComponentStyle={styles.lot}
        style={styles.strip}
        contentContainerStyle={styles.rooms}
      />
      <RowList>
        <Row
          icon="pencil"
          title={t('furnishing.editRoom')}
          subtitle={t('furnishing.editRoomRow')}
          onPress={() =>
            navigation.navigate('RoomEditor', { roomId: currentRoomId })
          }
        />
        {hasCats && !hasOneRoom ? (
          <Row
            icon="cat"
            title={t('furnishing.moveCats')}
            onPress={() => navigation.navigate('MoveCats')}
          />
        ) : (
          <Row
            icon="cat"
            title={t('furnishing.moveCats')}
            subtitle={t(
              hasCats ? 'furnishing.needsSecondRoom' : 'furnishing.needsCat'
            )}
          />
        )}
        <SwitchRow
          icon="music"
          title={t('furnishing.playMusic')}
          value={!isMusicMuted}
          onChange={isOn => run(settings.change({ isMusicMuted: !isOn }))}
        />
      </RowList>
      <PlayingTapeCallout />
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.l },
  rooms: { flexGrow: 1, paddingRight: SPACE.l },
  cell: { flexGrow: 1, flexDirection: 'row', paddingLeft: SPACE.l },
  lot: { flexGrow: 1, width: 0, flexDirection: 'row', marginLeft: SPACE.m },
  vacancy: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADIUS.l,
  },
});
