// What a finished walk came to.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CatSprite from '../../components/CatSprite';
import Screen from '../../components/Screen';
import { MASCOT } from '../../config/mascot';
import { companionOf } from '../../db/selectors';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { SPACE } from '../../theme/theme';
import WaitingMeetingsCard from '../collection/WaitingMeetingsCard';
import WalkFigures from './WalkFigures';
import WalkFinds from './WalkFinds';

export default function WalkSummaryScreen({
  route,
  navigation,
}: ScreenProps<'WalkSummary'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const walk = useStore(state => state.walks[route.params.walkId]);
  const cat = useStore(companionOf) ?? MASCOT;
  if (!walk) return null;
  return (
    <Screen
      title={t('walk.summaryTitle')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Card>
        <View style={styles.heading}>
          <CatSprite cat={cat} animation="stretch" scale={4} />
          <AppText color="muted">{format.dateTime(walk.startAt)}</AppText>
        </View>
        <WalkFigures walk={walk} />
      </Card>
      <WaitingMeetingsCard />
      <WalkFinds walkId={walk.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACE.s },
});
