// What to do about a room that no cat lives in. It lies on the empty floor.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { ownCats } from '../../db/selectors';
import type { State } from '../../db/state';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';

function emptinessOf(state: State) {
  const { currentRoomId } = state.settings;
  if (Object.values(state.cats).some(cat => cat.roomId === currentRoomId))
    return null;
  return ownCats(state).length === 0 ? 'noCats' : 'elsewhere';
}

export default function EmptyRoomCard({ bottom }: { bottom: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const emptiness = useStore(emptinessOf);
  if (!emptiness) return null;
  const isFirst = emptiness === 'noCats';
  return (
    <Card style={[styles.card, { bottom: bottom + SPACE.l }]}>
      <AppText role="heading" variant="title" centered>
        {t(`room.${emptiness}Title`)}
      </AppText>
      <AppText color="muted" centered>
        {t(`room.${emptiness}Body`)}
      </AppText>
      <Button
        icon={isFirst ? 'plus' : 'door-closed'}
        label={t(`room.${emptiness}Action`)}
        onPress={() => navigation.navigate(isFirst ? 'CatEditor' : 'Rooms')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: SPACE.l, right: SPACE.l, gap: SPACE.s },
});
