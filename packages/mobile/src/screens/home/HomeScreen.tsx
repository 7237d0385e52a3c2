// Today's walking, the alarms in progress, and the way out of the door.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import ScreenFooter from '../../components/ScreenFooter';
import StreetStatusBar from '../../components/StreetStatusBar';
import { useServices } from '../../context/ServicesContext';
import { alarmsIn, openWalk } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';
import AlarmCallouts from '../alarms/AlarmCallouts';
import AlarmSection from '../alarms/AlarmSection';
import WaitingMeetingsCard from '../collection/WaitingMeetingsCard';
import PlayingTapeCallout from '../furnishing/tapes/PlayingTapeCallout';
import HomeHero from './HomeHero';
import RecentWalks from './RecentWalks';
import TodayCard from './TodayCard';

const OVERLAP = SPACE.xl;

export default function HomeScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { walks } = useServices();
  const isWalking = useStore(state => openWalk(state) !== undefined);
  const hasPastAlerts = useStore(
    state => alarmsIn(state, 'dismissed').length > 0
  );
  const handleWalk = useAction(async () => {
    await walks.start();
    navigate('Walk');
  });

  return (
    <>
      <StreetStatusBar />
      <ScrollView bounces={false}>
        <HomeHero apron={OVERLAP} />
        <View style={styles.content}>
          <TodayCard />
          <AlarmCallouts />
          <PlayingTapeCallout />
          <AlarmSection />
          <WaitingMeetingsCard />
          <RecentWalks />
          <RowList>
            {hasPastAlerts && (
              <Row
                icon="bell"
                title={t('home.pastAlerts')}
                subtitle={t('home.pastAlertsBody')}
                onPress={() => navigate('Alerts')}
              />
            )}
            <Row
              icon="book-open"
              title={t('guidance.title')}
              subtitle={t('guidance.teaser')}
              onPress={() => navigate('Guidance')}
            />
          </RowList>
        </View>
      </ScrollView>
      <ScreenFooter>
        <Button
          icon="paw"
          label={t(isWalking ? 'home.backToWalk' : 'home.startWalk')}
          onPress={handleWalk}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    marginTop: -OVERLAP,
    padding: SPACE.l,
    paddingTop: 0,
    gap: SPACE.l,
  },
});
