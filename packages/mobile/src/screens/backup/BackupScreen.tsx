// Saves everything to one file, and restores such a file after asking.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CatSprite from '../../components/CatSprite';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import { MASCOT } from '../../config/mascot';
import { useServices } from '../../context/ServicesContext';
import { companionOf } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import type { Backup } from '../../services/backup/backup';
import RestoreDialog from './RestoreDialog';

export default function BackupScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const { backup, notices } = services;
  const cat = useStore(companionOf) ?? MASCOT;
  const [chosen, setChosen] = useState<Backup | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  const work = useAction((task: () => Promise<void>) => {
    notices.show(null);
    setIsBusy(true);
    return task().finally(() => setIsBusy(false));
  });

  async function save(): Promise<void> {
    const name = await backup.save();
    if (name) notices.show({ text: t('backup.saved', { name }), tone: 'info' });
  }

  async function restore(confirmed: Backup): Promise<void> {
    setChosen(null);
    await backup.restore(confirmed);
    // This render's `t` is tied to the language from before the restore.
    notices.show({ text: services.t('backup.restored'), tone: 'info' });
  }

  return (
    <Screen
      title={t('settings.backup')}
      footer={
        <Button
          icon="download"
          label={t(isBusy ? 'backup.working' : 'backup.save')}
          disabled={isBusy}
          onPress={() => work(save)}
        />
      }
    >
      <EmptyState
        picture={<CatSprite cat={cat} animation="loaf" scale={3} />}
        title={t('backup.headline')}
        body={t('backup.intro')}
      />
      <RowList>
        <Row
          icon="upload"
          title={t('backup.choose')}
          subtitle={t('backup.chooseHint')}
          onPress={() => work(() => backup.choose().then(setChosen))}
        />
      </RowList>
      <AppText variant="small" color="muted">
        {t('backup.notes')}
      </AppText>
      {chosen && (
        <RestoreDialog
          backup={chosen}
          onConfirm={() => work(() => restore(chosen))}
          onCancel={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
