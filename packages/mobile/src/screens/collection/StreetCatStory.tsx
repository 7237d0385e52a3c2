// The chapters of a street cat's story that have been told, and how many remain.

import { chaptersTold } from '@pawchime/shared/encounters/friendship';
import type { StreetCatKind } from '@pawchime/shared/encounters/streetCats/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Section from '../../components/Section';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';

interface Props {
  kind: StreetCatKind;
  familiarity: number;
}

export default function StreetCatStory({ kind, familiarity }: Props) {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const chapters = kind.story[language];
  const told = chapters.slice(0, chaptersTold(familiarity));
  const count = chapters.length - told.length;
  return (
    <Section title={t('street.story')}>
      <RowList>
        {told.map((chapter, index) => (
          <Row
            key={chapter}
            leading={
              <AppText
                variant="title"
                color="link"
                centered
                style={styles.number}
              >
                {index + 1}
              </AppText>
            }
            title={chapter}
          />
        ))}
        {count > 0 && (
          <Row
            icon="lock"
            title={t('street.untold', { count, name: kind.names[language] })}
          />
        )}
      </RowList>
    </Section>
  );
}

const styles = StyleSheet.create({ number: { minWidth: SPACE.xl } });
