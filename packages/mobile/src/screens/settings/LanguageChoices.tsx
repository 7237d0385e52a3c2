// The four languages, each named in itself.

import { LANGUAGES, type Localized } from '@pawchime/shared/text/language';
import { useTranslation } from 'react-i18next';
import ChoiceList from '../../components/ChoiceList';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';

const OWN_NAMES: Localized = {
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
  en: 'English',
  ja: '日本語',
};

export default function LanguageChoices() {
  const { t } = useTranslation();
  const { settings, run } = useServices();
  const chosen = useStore(state => state.settings.language);
  return (
    <ChoiceList
      label={t('settings.language')}
      choices={LANGUAGES}
      columns={2}
      nameOf={language => OWN_NAMES[language]}
      value={chosen}
      onChange={language => run(settings.change({ language }))}
    />
  );
}
