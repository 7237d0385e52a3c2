// Offers a blank board, or the cat's present look to draw over.

import {
  drawingFromLook,
  drawingImage,
  EMPTY_DRAWING,
} from '@pawchime/shared/cats/drawing';
import type { CatLook } from '@pawchime/shared/cats/look';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import PixelArt from '../../components/PixelArt';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/theme';

interface Props {
  look: CatLook;
  onStart(drawing: string): void;
}

export default function BoardStart({ look, onStart }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const starts = [
    { label: t('board.fromLook'), drawing: drawingFromLook(look) },
    { label: t('board.blank'), drawing: EMPTY_DRAWING },
  ];
  return (
    <>
      <EmptyState
        picture={<Icon name="pencil" color="link" size={48} />}
        title={t('board.startTitle')}
        body={t('board.startBody')}
      />
      <View style={styles.starts}>
        {starts.map(({ label, drawing }) => (
          <Touchable
            key={label}
            label={label}
            onPress={() => onStart(drawing)}
            style={styles.start}
          >
            <Card style={styles.card}>
              <View
                style={[
                  styles.paper,
                  { backgroundColor: colors.progressTrack },
                ]}
              >
                <PixelArt image={drawingImage(drawing)} scale={3} />
              </View>
              <AppText variant="label" centered>
                {label}
              </AppText>
            </Card>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  starts: { flexDirection: 'row', gap: SPACE.m },
  start: { flex: 1 },
  card: { flexGrow: 1, padding: SPACE.m },
  paper: {
    alignItems: 'center',
    paddingVertical: SPACE.l,
    borderRadius: RADIUS.s,
  },
});
