// The cats that are away, those that are staying, and those that may go.

import { mayVisit } from '@pawchime/shared/nearby/visits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CatSprite from '../../components/CatSprite';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Section from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import type { Cat } from '../../db/schema/cats';
import { isAway, ownCats } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';
import { visitors } from '../../services/nearby/visits';
import { SPACE } from '../../theme/theme';

export default function VisitingCats() {
  const { t } = useTranslation();
  const format = useFormat();
  const away = useStore(state => ownCats(state).filter(isAway));
  const staying = useStore(visitors);
  const willing = useStore(state => ownCats(state).filter(mayVisit));
  const handleCallHome = useAction(useServices().nearby.callHome);

  const visitOf = (cat: Cat) => ({
    peer: cat.visitPeer ?? '',
    time: format.dateTime(cat.visitEndsAt ?? 0),
  });

  return (
    <>
      {away.length > 0 && (
        <Section title={t('nearby.away')}>
          {away.map(cat => (
            <Card key={cat.id} style={styles.away}>
              <Row
                leading={<CatSprite cat={cat} scale={2} />}
                title={cat.name}
                subtitle={t('nearby.awayUntil', visitOf(cat))}
              />
              <Button
                variant="secondary"
                icon="home"
                label={t('nearby.callHome')}
                spokenLabel={t('nearby.callCatHome', { cat: cat.name })}
                onPress={() => handleCallHome(cat.id)}
              />
            </Card>
          ))}
        </Section>
      )}
      {staying.length > 0 && (
        <Section title={t('nearby.visitors')}>
          <RowList>
            {staying.map(cat => (
              <Row
                key={cat.id}
                leading={<CatSprite cat={cat} scale={2} />}
                title={t('nearby.visitorOf', visitOf(cat))}
                subtitle={t('nearby.staysUntil', visitOf(cat))}
              />
            ))}
          </RowList>
        </Section>
      )}
      <Section title={t('nearby.mayVisit')}>
        <Card testID="may-visit">
          <View style={styles.cats}>
            {willing.map(cat => (
              <View key={cat.id} style={styles.cat}>
                <CatSprite cat={cat} scale={2} />
                <AppText variant="small" centered>
                  {cat.name}
                </AppText>
              </View>
            ))}
            {willing.length === 0 && (
              <AppText>{t('nearby.noneMayVisit')}</AppText>
            )}
          </View>
          <AppText variant="small" color="muted">
            {t('nearby.whoMayVisit')}
          </AppText>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  away: { paddingTop: 0, gap: 0 },
  cats: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  cat: { width: 74, alignItems: 'center', gap: SPACE.xs },
});
