// The Live Activity: the steps and the nearest alarm on an iPhone's lock
// screen and in its Dynamic Island.

import { HStack, Image, ProgressView, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { LiveStatus } from './types';

export interface StatusActivityProps extends LiveStatus {
  staleNote: string;
  colors: Record<'card' | 'text' | 'muted' | 'accent', string>;
}

// The widget extension runs this function's source by itself, so it can use
// nothing but its arguments and @expo/ui.
export function StatusActivity(
  props: StatusActivityProps,
  environment: LiveActivityEnvironment
): LiveActivityLayout {
  'widget';
  const colors = props.colors;

  const paw = (size: number) => (
    <Image systemName="pawprint.fill" size={size} color={colors.accent} />
  );
  const line = (words: string, size: number, color: string) => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold', design: 'rounded' }),
        monospacedDigit(),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {words}
    </Text>
  );
  const summary = (scale: number, margin: number) => (
    <HStack
      spacing={14 * scale}
      modifiers={[
        padding({ all: margin }),
        frame({ maxWidth: 1000, alignment: 'leading' }),
        activityBackgroundTint(colors.card),
      ]}
    >
      {paw(30 * scale)}
      <VStack alignment="leading" spacing={5 * scale}>
        {line(props.title, 21 * scale, colors.text)}
        {line(props.body, 15, colors.muted)}
        {props.progress !== undefined && (
          <ProgressView
            value={props.progress}
            modifiers={[tint(colors.accent)]}
          />
        )}
        {environment.isStale === true &&
          line(props.staleNote, 12, colors.muted)}
      </VStack>
    </HStack>
  );

  return {
    banner: summary(1, 16),
    bannerSmall: summary(0.7, 8),
    expandedBottom: summary(1, 8),
    compactLeading: paw(15),
    compactTrailing: line(
      props.chip,
      15,
      environment.isStale ? colors.muted : colors.accent
    ),
    minimal: paw(15),
  };
}
