// The notices of the fonts, icons and libraries that ship in the app.

import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import NOTICES from '../../assets/licences.json';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import { SPACE } from '../../theme/theme';

export default function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.licences')} scrolls={false}>
      <FlatList
        tabIndex={0}
        data={NOTICES}
        initialNumToRender={1}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <Card>
            <AppText role="heading" variant="strong">
              {item.names}
            </AppText>
            {/* iOS leaves a text of several hundred lines blank. */}
            {item.text.split('\n\n').map((paragraph, index) => (
              <AppText key={index} variant="small" color="muted">
                {paragraph}
              </AppText>
            ))}
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACE.l, gap: SPACE.l } });
