// How a cat feels and where it is.

import { moodOf } from '@pawchime/shared/care/mood';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MeterBar from '../../../components/MeterBar';
import Row from '../../../components/Row';
import RowList from '../../../components/RowList';
import type { Cat } from '../../../db/schema/cats';
import { isAway } from '../../../db/selectors';
import { useNow } from '../../../hooks/useNow';
import { useWhereabouts } from '../useWhereabouts';

/** There is no word for a low mood, because no cat is ever unhappy. */
function moodWord(mood: number) {
  if (mood >= 90) return 'blissful';
  return mood >= 70 ? 'happy' : 'content';
}

interface Props {
  cat: Cat;
  isCompanion: boolean;
}

export default function CatStatus({ cat, isCompanion }: Props) {
  const { t } = useTranslation();
  const mood = moodOf(cat, useNow());
  const whereabouts = useWhereabouts(cat);
  return (
    <RowList>
      <Row
        icon="heart"
        title={t(`cats.mood_${moodWord(mood)}`)}
        trailing={
          <View style={styles.meter}>
            <MeterBar label={t('cats.mood')} value={mood} />
          </View>
        }
      />
      <Row icon={isAway(cat) ? 'map-pin' : 'home'} title={whereabouts} />
      {isCompanion && (
        <Row icon="paw" title={t('cats.walksWithYou', { name: cat.name })} />
      )}
    </RowList>
  );
}

const styles = StyleSheet.create({ meter: { width: '40%' } });
