// One souvenir: its note, and whether it stands on the shelf or lies in a room.

import { souvenirArt } from '@pawchime/shared/encounters/souvenirs/art';
import { souvenirType } from '@pawchime/shared/encounters/souvenirs/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import PixelArt from '../../components/PixelArt';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { roomName } from '../../services/rooms/roomName';
import { SPACE } from '../../theme/theme';
import { useStack } from './useStack';

export default function SouvenirScreen({ route }: ScreenProps<'Souvenir'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { encounters } = useServices();
  const { language, currentRoomId } = useStore(state => state.settings);
  const rooms = useStore(state => state.rooms);
  const { id, names, notes } = souvenirType(route.params.typeId);
  const stack = useStack(id);
  const handlePutInRoom = useAction(() => encounters.putInRoom(id));
  const handlePutOnShelf = useAction(encounters.putOnShelf);

  const latest = stack.at(-1);
  const placed = stack.filter(each => each.roomId !== null);
  const here = placed.find(each => each.roomId === currentRoomId);
  const nameOfRoom = (roomId: string | null) =>
    roomName(rooms[roomId ?? ''] ?? { name: '' }, t);
  const footer = here ? (
    <Button
      variant="secondary"
      icon="undo"
      label={t('street.putOnShelf')}
      onPress={() => handlePutOnShelf(here.id)}
    />
  ) : (
    <Button
      icon="sofa"
      label={t('street.putInRoom', { room: nameOfRoom(currentRoomId) })}
      onPress={handlePutInRoom}
    />
  );

  return (
    <Screen title={names[language]} footer={latest && footer}>
      <Card style={styles.display}>
        <PixelArt image={souvenirArt(id)} scale={8} />
        <AppText variant="speech" centered>
          {notes[language]}
        </AppText>
      </Card>
      {latest && (
        <RowList>
          <Row
            icon="gift"
            title={t('street.owned', { count: stack.length })}
            subtitle={t('street.lastFound', {
              date: format.date(latest.foundAt),
            })}
          />
        </RowList>
      )}
      {placed.length > 0 && (
        <Section title={t('street.onFloor')}>
          <RowList>
            {placed.map(each => (
              <Row
                key={each.id}
                icon="sofa"
                title={nameOfRoom(each.roomId)}
                trailing={
                  each !== here && (
                    <Chip
                      label={t('street.putOnShelf')}
                      onPress={() => handlePutOnShelf(each.id)}
                    />
                  )
                }
              />
            ))}
          </RowList>
        </Section>
      )}
      <AppText variant="small" color="muted">
        {t('street.playHint')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', gap: SPACE.l, paddingVertical: SPACE.xl },
});
