// The top of the room's sheet: its name and temperature, care, and where to go.

import { useBottomSheet } from '@gorhom/bottom-sheet';
import { furniturePicture } from '@pawchime/shared/room/furniture/art';
import { WAND_TOY } from '@pawchime/shared/room/scenery/effects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import PixelArt from '../../components/PixelArt';
import { useServices } from '../../context/ServicesContext';
import type { Room } from '../../db/schema/rooms';
import { useAmbience } from '../../hooks/useNow';
import { useSignal } from '../../hooks/useStore';
import type { Scene } from '../../services/roomLife/stage';
import { roomName } from '../../services/rooms/roomName';
import { SPACE } from '../../theme/theme';
import { WAND_START } from './FeatherWand';
import RoomTile, { TILE_HEIGHT } from './RoomTile';
import { useScene } from './useScene';

export const CONTROLS_HEIGHT = 2 * (TILE_HEIGHT + SPACE.s);

const TEMPERATURE_ICONS = {
  cold: { name: 'snowflake', color: 'progress' },
  mild: { name: 'thermometer', color: 'muted' },
  hot: { name: 'sun', color: 'danger' },
} as const;

const PLACES = [
  { route: 'Shop', icon: 'store', label: 'room.shop' },
  { route: 'Rooms', icon: 'door-closed', label: 'room.rooms' },
  { route: 'Tapes', icon: 'cassette', label: 'room.tapes' },
  { route: 'CatStudio', icon: 'paw', label: 'room.studio' },
] as const;

const showsCats = (scene: Scene) => scene.cats.length > 0;

function CareTiles() {
  const { t } = useTranslation();
  const { roomLife } = useServices();
  const { collapse } = useBottomSheet();
  const isToyOut = useSignal(roomLife.toy) !== null;

  function handleFeed() {
    collapse();
    roomLife.fillBowls();
  }

  function handlePlay() {
    collapse();
    roomLife.moveToy(WAND_START);
  }

  return (
    <View style={styles.row}>
      <RoomTile label={t('room.feed')} onPress={handleFeed}>
        <PixelArt image={furniturePicture('foodBowl')} scale={2} />
      </RoomTile>
      <RoomTile
        label={t(isToyOut ? 'common.done' : 'room.play')}
        isAccented={isToyOut}
        onPress={isToyOut ? roomLife.toy.hide : handlePlay}
      >
        <PixelArt image={WAND_TOY} scale={1.67} />
      </RoomTile>
    </View>
  );
}

export default function RoomControls({ room }: { room: Room }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { temperature, season } = useAmbience();
  const hasCats = useScene(showsCats);
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {roomName(room, t)}
          </AppText>
          <View style={styles.weather}>
            <Icon {...TEMPERATURE_ICONS[temperature]} size={12} />
            <AppText
              variant="label"
              color={TEMPERATURE_ICONS[temperature].color}
              style={styles.weatherText}
            >
              {t('room.weather', {
                temperature: t(`room.temperature_${temperature}`),
                season: t(`room.season_${season}`),
              })}
            </AppText>
          </View>
        </View>
        {hasCats && <CareTiles />}
      </View>
      <View style={styles.row}>
        {PLACES.map(({ route, icon, label }) => (
          <RoomTile
            key={route}
            label={t(label)}
            onPress={() => navigation.navigate(route)}
            style={styles.place}
          >
            <Icon name={icon} color="link" />
          </RoomTile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.s },
  row: { flexDirection: 'row', gap: SPACE.s },
  heading: { flex: 1, minHeight: TILE_HEIGHT },
  weather: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  weatherText: { flexShrink: 1 },
  // Only these tiles grow. Yoga would measure growing care tiles at the full
  // width, leaving the heading none.
  place: { flexGrow: 1, flexShrink: 1 },
});
