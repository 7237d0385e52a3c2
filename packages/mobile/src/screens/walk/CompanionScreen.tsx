// Chooses the cat who comes along on walks.

import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import CatPicker from '../../components/CatPicker';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { companionOf, isAway, ownCats } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';

export default function CompanionScreen({
  navigation,
}: ScreenProps<'Companion'>) {
  const { t } = useTranslation();
  const { settings } = useServices();
  const cats = useStore(state => ownCats(state).filter(cat => !isAway(cat)));
  const companion = useStore(companionOf);
  const handleChoose = useAction(async (companionCatId: string) => {
    await settings.change({ companionCatId });
    navigation.goBack();
  });
  return (
    <Screen title={t('walk.companionTitle')} scrolls={false}>
      <CatPicker
        label={t('walk.companion')}
        cats={cats}
        chosenId={companion?.id}
        onChoose={handleChoose}
        header={<AppText color="muted">{t('walk.companionHint')}</AppText>}
      />
    </Screen>
  );
}
