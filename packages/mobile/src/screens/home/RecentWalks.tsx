// The last few walks, each leading to its summary.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Section from '../../components/Section';
import { finishedWalks } from '../../db/selectors';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';

const WALKS_SHOWN = 5;

export default function RecentWalks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const walks = useStore(state =>
    finishedWalks(state)
      .filter(walk => walk.steps > 0)
      .slice(0, WALKS_SHOWN)
  );
  return (
    <Section title={t('home.recentWalks')}>
      {walks.length === 0 ? (
        <AppText color="muted">{t('home.noWalks')}</AppText>
      ) : (
        <RowList>
          {walks.map(walk => (
            <Row
              key={walk.id}
              icon="paw"
              title={format.steps(walk.steps)}
              subtitle={format.dateTime(walk.startAt)}
              value={format.distance(walk.cm)}
              onPress={() => navigate('WalkSummary', { walkId: walk.id })}
            />
          ))}
        </RowList>
      )}
    </Section>
  );
}
