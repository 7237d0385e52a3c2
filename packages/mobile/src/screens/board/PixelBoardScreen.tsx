// Draws a cat cell by cell, and hands the drawing and its PNG to the cat's form.

import { redo, undo } from '@pawchime/shared/cats/board/history';
import { drawingImage, EMPTY_DRAWING } from '@pawchime/shared/cats/drawing';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CatSprite from '../../components/CatSprite';
import IconButton from '../../components/IconButton';
import LeaveGuard from '../../components/LeaveGuard';
import PixelArt from '../../components/PixelArt';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useSignal } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { RADIUS, SPACE } from '../../theme/theme';
import CatStage from '../cats/CatStage';
import type { Drawn } from '../cats/routes';
import { createBoard } from './board';
import BoardCanvas from './BoardCanvas';
import BoardPalette from './BoardPalette';
import BoardStart from './BoardStart';
import BoardToolbar from './BoardToolbar';

/** Points for each pixel of a cat in the room, on most phones. */
const LIFE_SIZE = 2;
/** A shorter phone gives all its height to the board. */
const ROOMY_HEIGHT = 780;
const SHOWN_ALIVE = ['sit', 'walk', 'sleep'] as const;

export default function PixelBoardScreen({
  navigation,
  route,
}: ScreenProps<'PixelBoard'>) {
  const { cat } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { notices, platform } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height >= ROOMY_HEIGHT * Math.max(1, fontScale);

  const original = cat.drawing ?? EMPTY_DRAWING;
  const [board] = useState(() => createBoard(original));
  const history = useSignal(board.history);
  const tool = useSignal(board.tool);
  const { drawing } = history;
  const alive = useDeferredValue(drawing);
  const [isStarting, setIsStarting] = useState(cat.drawing === null);
  const [drawn, setDrawn] = useState<Drawn>();
  const sprite = useRef<View>(null);

  // A stroke from the left edge would otherwise swipe the screen away.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation]
  );
  useEffect(() => {
    if (drawn) navigation.popTo('CatEditor', { drawn }, { merge: true });
  }, [drawn, navigation]);

  const handleStartOver = useCallback(() => setIsStarting(true), []);

  function handleStart(start: string) {
    board.replace(start);
    setIsStarting(false);
  }

  const handleUse = useAction(async () => {
    if (drawing === EMPTY_DRAWING)
      notices.show({ text: t('board.empty'), tone: 'info' });
    else if (sprite.current)
      setDrawn({
        drawing,
        png: await platform.sprites.capture(sprite.current),
      });
  });

  const undoAndRedo = (
    <View style={styles.row}>
      <IconButton
        icon="undo"
        label={t('board.undo')}
        disabled={history.past.length === 0}
        onPress={() => board.history.set(undo(history))}
      />
      <IconButton
        icon="redo"
        label={t('board.redo')}
        disabled={history.future.length === 0}
        onPress={() => board.history.set(redo(history))}
      />
    </View>
  );

  const previewAndUse = (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={t('board.lifeSize')}
        style={[styles.preview, { backgroundColor: colors.progressTrack }]}
      >
        {/* The sprite is captured from this view, so it has no background. */}
        <View ref={sprite} collapsable={false}>
          <PixelArt image={drawingImage(drawing)} scale={LIFE_SIZE} />
        </View>
      </View>
      <Button label={t('board.use')} onPress={handleUse} style={styles.use} />
    </View>
  );

  return (
    <>
      {isStarting ? (
        <Screen
          title={t('board.title')}
          footer={
            drawing !== EMPTY_DRAWING && (
              <Button
                label={t('board.keepDrawing')}
                onPress={() => setIsStarting(false)}
              />
            )
          }
        >
          <BoardStart look={cat} onStart={handleStart} />
        </Screen>
      ) : (
        <Screen
          title={t('cats.draw')}
          scrolls={false}
          headerEnd={undoAndRedo}
          footer={previewAndUse}
        >
          <View style={styles.desk}>
            {isRoomy && (
              <CatStage scale={LIFE_SIZE}>
                {alive !== EMPTY_DRAWING &&
                  SHOWN_ALIVE.map(animation => (
                    <CatSprite
                      key={animation}
                      cat={{ ...cat, drawing: alive }}
                      animation={animation}
                      scale={LIFE_SIZE}
                    />
                  ))}
              </CatStage>
            )}
            <BoardCanvas board={board} />
            {isRoomy && (
              <AppText variant="small" color="muted" centered numberOfLines={1}>
                {t(`board.hint_${tool}`)}
              </AppText>
            )}
            <BoardToolbar board={board} onStartOver={handleStartOver} />
            <BoardPalette board={board} />
          </View>
        </Screen>
      )}
      <LeaveGuard
        hasChanges={drawing !== original && !drawn}
        isFinished={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, gap: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  preview: { borderRadius: RADIUS.s, padding: 2 },
  use: { flex: 1 },
});
