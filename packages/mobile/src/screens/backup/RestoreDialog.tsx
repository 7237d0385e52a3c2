// Sets what a backup holds beside what it would replace, and asks.

import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useServices } from '../../context/ServicesContext';
import type { State } from '../../db/state';
import { useFormat } from '../../hooks/useFormat';
import type { Backup, SavedTables } from '../../services/backup/backup';

interface Props {
  backup: Backup;
  onConfirm(): void;
  onCancel(): void;
}

export default function RestoreDialog({ backup, ...answers }: Props) {
  const { t } = useTranslation();
  const { store } = useServices();
  const format = useFormat();

  function describe(
    { cats, rooms, souvenirs }: State | SavedTables,
    steps = 0
  ): string {
    const own = Object.values(cats).filter(cat => cat.origin !== 'visitor');
    return [
      t('backup.cats', { count: own.length }),
      t('backup.rooms', { count: Object.keys(rooms).length }),
      t('street.souvenirCount', { count: Object.keys(souvenirs).length }),
      t('common.steps', { count: steps }),
    ].join(' · ');
  }

  return (
    <ConfirmDialog
      title={t('backup.confirmTitle')}
      body={t('backup.confirmBody', {
        date: format.fullDateTime(backup.savedAt),
        theirs: describe(backup.tables, backup.tables.odometer[0]?.steps),
        ours: describe(store.get(), store.get().odometer.steps),
      })}
      confirmLabel={t('backup.restore')}
      {...answers}
    />
  );
}
