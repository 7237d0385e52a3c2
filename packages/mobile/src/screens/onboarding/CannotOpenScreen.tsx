// Shown in place of the app when its database will not open. The file is left as it is.

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CatSprite from '../../components/CatSprite';
import EmptyState from '../../components/EmptyState';
import { MASCOT } from '../../config/mascot';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme/theme';

interface Props {
  cause: string;
  onRetry(): void;
}

export default function CannotOpenScreen({ cause, onRetry }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        picture={<CatSprite cat={MASCOT} scale={4} />}
        title={t('problems.cannotOpenTitle')}
        body={t('problems.cannotOpenBody')}
      />
      <AppText selectable variant="small" color="muted" centered>
        {cause}
      </AppText>
      <Button label={t('problems.tryAgain')} onPress={onRetry} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: 2 * SPACE.xxl,
    gap: SPACE.l,
  },
});
