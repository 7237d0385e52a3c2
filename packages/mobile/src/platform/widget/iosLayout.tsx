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

/** Stored as a property list, which cannot hold null. Empty until the app has published. */
export interface IosWidgetProps {
  scene?: {
    label: string;
    backdrop: Place & { day: string; night: string };
    figure: Place & { sitting: string; petted: string[] };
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
  const picture = (file: string | undefined, place: Place) => (
    <Image
      uiImage={file}
      modifiers={[
        resizable(),
        // A tinted home screen would otherwise fill the picture with white.
        widgetAccentedRenderingMode('fullColor'),
        accessibilityHidden(true),
      ].concat(at(place))}
    />
  );
  const isNight = environment.colorScheme === 'dark';
  const backdrop = picture(
    isNight ? scene.backdrop.night : scene.backdrop.day,
    scene.backdrop
  );
  const figure = scene.figure;

  if (scene.invitation) {
    return (
      <ZStack modifiers={[ground, widgetURL(scene.invitation.url)]}>
        {backdrop}
        {picture(figure.sitting, figure)}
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
      ? figure.petted[tally.count % figure.petted.length]
      : figure.sitting;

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
        <ZStack>
          {backdrop}
          {picture(pose, figure)}
        </ZStack>
      </Button>
    </ZStack>
  );
}
