// Asks before something that cannot be taken back. Render it to show it.

import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

export default function ConfirmDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={styles.scrim}
      >
        <Card style={styles.dialog}>
          <AppText role="heading" variant="strong">
            {title}
          </AppText>
          <AppText color="muted">{body}</AppText>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
  },
  dialog: { width: '100%', maxWidth: 340, padding: SPACE.xl },
});
