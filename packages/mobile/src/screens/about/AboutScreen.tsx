// What the app does with the user's data, its version, and its licences.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import app from '../../../app.json';
import AppText from '../../components/AppText';
import CatSprite from '../../components/CatSprite';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import { APP_NAME, MASCOT } from '../../config/mascot';

const PROMISES = [
  ['local', 'smartphone'],
  ['location', 'map-pin'],
  ['radio', 'bluetooth'],
] as const;

export default function AboutScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Screen title={t('settings.about')}>
      <View style={styles.badge}>
        <CatSprite cat={MASCOT} animation="sit" scale={3} />
        <AppText variant="title">{APP_NAME}</AppText>
        <AppText variant="small" color="muted">
          {t('about.version', { version: app.expo.version })}
        </AppText>
      </View>
      <RowList>
        {PROMISES.map(([promise, icon]) => (
          <Row
            key={promise}
            icon={icon}
            title={t(`about.${promise}Title`)}
            subtitle={t(`about.${promise}Body`)}
          />
        ))}
      </RowList>
      <RowList>
        <Row
          icon="book-open"
          title={t('about.licences')}
          onPress={() => navigate('Licences')}
        />
      </RowList>
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center' } });
