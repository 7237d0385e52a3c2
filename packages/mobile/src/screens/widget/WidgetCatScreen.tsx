// Chooses the cat on the home-screen widget, and says how to add the widget.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CatPicker from '../../components/CatPicker';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { ownCats } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { widgetCatOf } from '../../services/widget/widgetCat';
import { SPACE } from '../../theme/theme';
import WidgetPreview from './WidgetPreview';

export default function WidgetCatScreen({
  navigation,
}: ScreenProps<'WidgetCat'>) {
  const { t } = useTranslation();
  const { settings, widget, run } = useServices();
  const cats = useStore(ownCats);
  const cat = useStore(widgetCatOf);
  const handlePin = useAction(widget.requestPin);

  if (!cat) {
    return (
      <Screen
        title={t('settings.widgetCat')}
        footer={
          <Button
            label={t('widget.makeCat')}
            onPress={() => navigation.navigate('CatEditor')}
          />
        }
      >
        <EmptyState
          picture={<WidgetPreview cat={null} />}
          title={t('widget.emptyTitle')}
          body={t('widget.emptyBody')}
        />
      </Screen>
    );
  }

  const { name } = cat;
  return (
    <Screen
      title={t('settings.widgetCat')}
      scrolls={false}
      footer={
        widget.canRequestPin && (
          <Button label={t('widget.pin')} icon="plus" onPress={handlePin} />
        )
      }
    >
      <CatPicker
        label={t('widget.choose')}
        cats={cats}
        chosenId={cat.id}
        onChoose={widgetCatId => run(settings.change({ widgetCatId }))}
        header={
          <View style={styles.header}>
            <Card>
              <View
                accessible
                role="img"
                aria-label={t('widget.preview', { name })}
              >
                <WidgetPreview cat={cat} />
              </View>
              <AppText centered>{t('widget.tapToPet', { name })}</AppText>
              <AppText variant="small" color="muted" centered>
                {t('widget.howToAdd')}
              </AppText>
            </Card>
            <AppText role="heading" variant="label" color="muted">
              {t('widget.choose')}
            </AppText>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.l } });
