// Asks before a screen with unsaved work is left, by button or by gesture.

import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

interface Props {
  hasChanges: boolean;
  /** Set once the work is saved or deleted: the screen then closes unasked. */
  isFinished: boolean;
}

export default function LeaveGuard({ hasChanges, isFinished }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isFinished, ({ data }) =>
    setLeaving(data.action)
  );
  // Going back from under an alert would close the alert.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFinished && isFocused) navigation.goBack();
  }, [isFinished, isFocused, navigation]);

  if (!leaving) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
