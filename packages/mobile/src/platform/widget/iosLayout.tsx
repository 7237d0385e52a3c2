// The iOS widget's layout. Babel turns the function into a string that the
// widget's own process runs, so it can use only its arguments and @expo/ui.

import { Button, Image, Text, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  buttonStyle,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  offset,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { Tally } from './types';

/** In points. `drop` is how far its middle lies below the widget's. */
export interface Place {
  width: number;
  height: number;
  drop: number;
}

type PictureFiles = Record<'day' | 'night', string>;

/** Stored as a property list, which cannot hold null. Empty until the app has published. */
export interface IosWidgetProps {
  scene?: {
    label: string;
    place: Place;
    sitting: PictureFiles;
    petted: PictureFiles[];
    invitation?: Place & { url: string; ink: string };
    /** Seen if the system has purged the pictures. */
    wall: string;
  };
  /** JSON. Taps go to the last tally. */
  tallies?: string;
  pettedAt?: number;
}

export function iosLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment
) {
  'widget';
  const PETTED_FOR_MS = 10_000;
  const scene = props.scene;
  const ground = containerBackground(scene?.wall ?? 'brown', 'widget');
  if (!scene) return <Image systemName="pawprint.fill" modifiers={[ground]} />;

  const at = (place: Place) => [
    frame({ width: place.width, height: place.height }),
    offset({ y: place.drop }),
  ];
  const picture = (files: PictureFiles | undefined) => (
    <Image
      uiImage={environment.colorScheme === 'dark' ? files?.night : files?.day}
      modifiers={[
        resizable(),
        // A tinted home screen would otherwise fill the picture with white.
        widgetAccentedRenderingMode('fullColor'),
        accessibilityHidden(true),
      ].concat(at(scene.place))}
    />
  );

  if (scene.invitation) {
    return (
      <ZStack modifiers={[ground, widgetURL(scene.invitation.url)]}>
        {picture(scene.sitting)}
        {/* A widget applies a text's modifiers twice, so a stack places it. */}
        <ZStack modifiers={at(scene.invitation)}>
          <Text
            modifiers={[
              font({ size: 15, weight: 'bold', design: 'rounded' }),
              foregroundStyle(scene.invitation.ink),
              minimumScaleFactor(0.7),
            ]}
          >
            {scene.label}
          </Text>
        </ZStack>
      </ZStack>
    );
  }

  const tallies = JSON.parse(props.tallies ?? '[]') as Tally[];
  const tally = tallies[tallies.length - 1];
  const isPetted = Math.abs(Date.now() - (props.pettedAt ?? 0)) < PETTED_FOR_MS;
  const pose =
    tally && isPetted
      ? scene.petted[tally.count % scene.petted.length]
      : scene.sitting;

  /** What it returns is merged into the stored props. */
  const handlePress = (): IosWidgetProps => {
    if (tally) tally.count++;
    return { tallies: JSON.stringify(tallies), pettedAt: Date.now() };
  };

  return (
    <ZStack modifiers={[ground]}>
      <Button
        target="pet"
        onPress={handlePress}
        modifiers={[buttonStyle('plain'), accessibilityLabel(scene.label)]}
      >
        {picture(pose)}
      </Button>
    </ZStack>
  );
}
