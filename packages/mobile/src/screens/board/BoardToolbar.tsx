// The Pixel Board's tools, with mirror, zoom and a fresh start.

import { CLOSEST_SPAN, nextZoom } from '@pawchime/shared/cats/board/viewport';
import { memo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon, { type IconName } from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { useSignal } from '../../hooks/useStore';
import { RADIUS } from '../../theme/theme';
import { TOOLS, type Board, type Tool } from './board';

const ICONS: Record<Tool, IconName> = {
  pencil: 'pencil',
  fill: 'bucket',
  eraser: 'eraser',
  move: 'move',
};

interface KeyProps extends ComponentProps<typeof Touchable> {
  icon: IconName;
  isOn?: boolean;
}

function ToolKey({ icon, isOn, ...props }: KeyProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-checked={isOn}
      style={[styles.key, isOn && { backgroundColor: colors.progress }]}
      {...props}
    >
      <Icon name={icon} color={isOn ? 'card' : 'text'} />
    </Touchable>
  );
}

interface Props {
  board: Board;
  onStartOver(): void;
}

export default memo(function BoardToolbar({ board, onStartOver }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chosen = useSignal(board.tool);
  const isMirrored = useSignal(board.isMirrored);
  const viewport = useSignal(board.viewport);
  const isClosest = viewport.span === CLOSEST_SPAN;
  const tray = [styles.tray, { backgroundColor: colors.card }];
  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label={t('board.tools')} style={tray}>
        {TOOLS.map(tool => (
          <ToolKey
            key={tool}
            role="radio"
            icon={ICONS[tool]}
            label={t(`board.${tool}`)}
            isOn={tool === chosen}
            onPress={() => board.tool.set(tool)}
          />
        ))}
      </View>
      <View style={tray}>
        <ToolKey
          role="switch"
          icon="flip-horizontal-2"
          label={t('board.mirror')}
          isOn={isMirrored}
          onPress={() => board.isMirrored.set(!isMirrored)}
        />
        <ToolKey
          icon={isClosest ? 'zoom-out' : 'zoom-in'}
          label={t(isClosest ? 'board.zoomOut' : 'board.zoomIn')}
          onPress={() => board.viewport.set(nextZoom(viewport))}
        />
        <ToolKey
          icon="trash"
          label={t('board.startOver')}
          onPress={onStartOver}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'space-evenly' },
  tray: { flexDirection: 'row', borderRadius: RADIUS.m },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.m,
  },
});
