// Leads to the meetings that still wait for an answer, while there are any.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useStore } from '../../hooks/useStore';
import { waitingMeetings } from '../../services/encounters/meetings';
import { SPACE } from '../../theme/theme';
import MeetingQueue from './MeetingQueue';

const MOST_PICTURES = 4;

export default function WaitingMeetingsCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const meetings = useStore(waitingMeetings);
  if (meetings.length === 0) return null;

  const souvenirs = meetings.filter(({ kindId }) => kindId === null).length;
  const cats = meetings.length - souvenirs;
  const title = t('street.waitingTitle');
  const counts = [
    cats > 0 && t('street.waitingCats', { count: cats }),
    souvenirs > 0 && t('street.souvenirCount', { count: souvenirs }),
  ].filter(Boolean);
  return (
    <Touchable
      label={[title, ...counts].join(', ')}
      onPress={() => navigate('Meetings')}
    >
      <Card fill="noticeSurface" style={styles.card}>
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="small" color="muted">
            {counts.join(' · ')}
          </AppText>
          <MeetingQueue meetings={meetings.slice(-MOST_PICTURES)} />
        </View>
        <Icon name="chevron-right" color="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.m,
  },
  words: { flex: 1 },
});
