// The speech bubble. It follows its cat, and keeps clear of the screen's edges.

import type { Point } from '@pawchime/shared/pixels/image';
import { CAT_SIZE } from '@pawchime/shared/cats/look';
import type { Segment } from '@pawchime/shared/room/simulation/types';
import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SpeechBubble from '../../components/SpeechBubble';
import { useServices } from '../../context/ServicesContext';
import { useSignal, useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';
import type { RoomFrame } from './roomFrame';
import { useHasPainted } from './useHasPainted';
import { useTravel } from './useTravel';

const WIDEST = 248;
/** Room pixels above the feet, leaving a gap for the cat's emote. */
const RISE = CAT_SIZE + 7;

interface Props {
  line: string;
  segment: Segment;
  frame: RoomFrame;
}

function Bubble({ line, segment, frame: { scale, bounds } }: Props) {
  const ceiling = useSafeAreaInsets().top + SPACE.xs;
  const paper = useRef<View>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  // `onLayout` alone would come a frame or two after the tap.
  useLayoutEffect(() => {
    if (paper.current) setSize(paper.current.getBoundingClientRect());
  }, [line]);

  const { motion, tailOffset } = useMemo(() => {
    const rightmost = bounds.width * scale - SPACE.s - width;
    const across = (feet: Point) => (feet.x - bounds.x) * scale - width / 2;
    const cornerOver = (feet: Point) => ({
      x: Math.max(SPACE.s, Math.min(rightmost, across(feet))),
      y: Math.max(ceiling, (feet.y - RISE - bounds.y) * scale - height),
    });
    const to = cornerOver(segment.to);
    const from = segment.from === segment.to ? to : cornerOver(segment.from);
    const widestOffset = Math.max(0, width / 2 - SPACE.l);
    const offset = across(segment.to) - to.x;
    return {
      motion: { ...segment, from, to, arc: 0 },
      tailOffset: Math.max(-widestOffset, Math.min(widestOffset, offset)),
    };
  }, [bounds, ceiling, height, scale, segment, width]);
  const { glide } = useTravel(motion, 1, useHasPainted(line));

  return (
    <Animated.View style={[styles.lane, glide]}>
      <View
        ref={paper}
        testID="room-bubble"
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={styles.paper}
      >
        <SpeechBubble text={line} tailOffset={Math.round(tailOffset)} />
      </View>
    </Animated.View>
  );
}

export default function RoomBubble({ frame }: { frame: RoomFrame }) {
  const { t } = useTranslation();
  const { roomLife } = useServices();
  const remark = useSignal(roomLife.remark);
  const name = useStore(state => state.cats[remark?.catId ?? '']?.name);
  const segment = useSyncExternalStore(
    roomLife.scene.subscribe,
    () =>
      roomLife.scene.get()?.cats.find(cat => cat.id === remark?.catId)?.segment
  );

  // Chatter is left for the reader to find: announced, it would talk over them.
  useEffect(() => {
    if (remark?.occasion === 'answer')
      AccessibilityInfo.announceForAccessibility(
        t('room.says', { name, line: remark.line })
      );
  }, [name, remark, t]);

  if (!remark || !segment) return null;
  return <Bubble line={remark.line} segment={segment} frame={frame} />;
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: WIDEST,
    pointerEvents: 'none',
  },
  paper: { alignSelf: 'flex-start', maxWidth: WIDEST },
});
