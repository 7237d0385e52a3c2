// The 2020 WHO activity guidelines in our own words, with their source.

import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Callout from '../../components/Callout';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Section from '../../components/Section';

const AGE_GROUPS = ['adults', 'older', 'young'] as const;

export default function GuidanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('guidance.title')}>
      <AppText>{t('guidance.intro')}</AppText>
      {AGE_GROUPS.map(group => (
        <Section key={group} title={t(`guidance.${group}Title`)}>
          <Card>
            <AppText variant="title" color="progress">
              {t(`guidance.${group}Figure`)}
            </AppText>
            <AppText>{t(`guidance.${group}Body`)}</AppText>
          </Card>
        </Section>
      ))}
      <AppText>{t('guidance.everyone')}</AppText>
      <Callout icon="circle-info" text={t('guidance.notAdvice')} />
      <AppText variant="small" color="muted">
        {t('guidance.source')}
      </AppText>
    </Screen>
  );
}
