// The user's choices, and the doors to devices, Nearby and their data.

import { UNITS } from '@pawchime/shared/walking/units';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceList from '../../components/ChoiceList';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import { THEME_CHOICES } from '../../db/schema/settings';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import LanguageChoices from './LanguageChoices';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { settings, run } = useServices();
  const chosen = useStore(state => state.settings);
  const [isDeleting, setIsDeleting] = useState(false);
  const handleDeleteAll = useAction(() => {
    setIsDeleting(false);
    return settings.deleteAllData();
  });

  return (
    <Screen title={t('common.tabSettings')}>
      <Section title={t('settings.language')}>
        <LanguageChoices />
      </Section>
      <Section title={t('settings.theme')}>
        <ChoiceList
          label={t('settings.theme')}
          choices={THEME_CHOICES}
          columns={3}
          nameOf={theme => t(`settings.${theme}`)}
          value={chosen.theme}
          onChange={theme => run(settings.change({ theme }))}
        />
      </Section>
      <Section title={t('settings.units')}>
        <ChoiceList
          label={t('settings.units')}
          choices={UNITS}
          columns={2}
          nameOf={units => t(`settings.${units}`)}
          value={chosen.units}
          onChange={units => run(settings.change({ units }))}
        />
      </Section>
      <Section title={t('settings.walking')}>
        <RowList>
          <Row
            icon="arrows-horizontal"
            title={t('settings.stride')}
            value={t('common.centimeters', { value: chosen.strideCm })}
            onPress={() => navigate('Stride')}
          />
          <SwitchRow
            icon="lock"
            title={t('settings.liveStatus')}
            subtitle={t('settings.liveStatusBody')}
            value={chosen.liveStatus}
            onChange={liveStatus => run(settings.change({ liveStatus }))}
          />
          <Row
            icon="bell-ring"
            title={t('settings.pocketCheck')}
            onPress={() => navigate('PocketCheck')}
          />
          <Row
            icon="cpu"
            title={t('settings.devices')}
            onPress={() => navigate('Devices')}
          />
        </RowList>
      </Section>
      <Section title={t('settings.cats')}>
        <RowList>
          <Row
            icon="smartphone"
            title={t('settings.widgetCat')}
            onPress={() => navigate('WidgetCat')}
          />
          <Row
            icon="users"
            title={t('settings.nearby')}
            onPress={() => navigate('Nearby')}
          />
        </RowList>
      </Section>
      <Section title={t('settings.data')}>
        <RowList>
          <Row
            icon="archive"
            title={t('settings.backup')}
            onPress={() => navigate('Backup')}
          />
          <Row
            icon="shield"
            title={t('settings.about')}
            onPress={() => navigate('About')}
          />
          <Row
            icon="trash"
            title={t('settings.deleteAll')}
            isDestructive
            onPress={() => setIsDeleting(true)}
          />
        </RowList>
      </Section>
      {isDeleting && (
        <ConfirmDialog
          title={t('settings.deleteAllTitle')}
          body={t('settings.deleteAllBody')}
          confirmLabel={t('settings.deleteAllConfirm')}
          onConfirm={handleDeleteAll}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
