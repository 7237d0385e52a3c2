// A souvenir on the floor, or a thing that cats push off its ledge.

import { souvenirArt } from '@pawchime/shared/encounters/souvenirs/art';
import type { Ambience } from '@pawchime/shared/room/ambience';
import { OVERLAY_DEPTH } from '@pawchime/shared/room/depth';
import {
  looseObjectArt,
  looseObjectNames,
} from '@pawchime/shared/room/furniture/looseObjects';
import { litFurniture } from '@pawchime/shared/room/scenery/lighting';
import type { ObjectView } from '@pawchime/shared/room/simulation/types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import PixelArt from '../../components/PixelArt';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import TapSpot from './TapSpot';
import { useTravel } from './useTravel';

interface Props {
  view: ObjectView;
  depth: number;
  isInAir: boolean;
  ambience: Ambience;
  scale: number;
  isUnderWay: boolean;
}

export default memo(function RoomObject({
  view: { id, state, objectId, motion },
  depth,
  isInAir,
  ambience,
  scale,
  isUnderWay,
}: Props) {
  const { t } = useTranslation();
  const { roomLife } = useServices();
  const language = useStore(({ settings }) => settings.language);
  const { glide, hop } = useTravel(motion, scale, isUnderWay);
  const isSpilled = state === 'fallen' && !isInAir;
  const art =
    state === 'souvenir'
      ? souvenirArt(objectId)
      : looseObjectArt(objectId, isSpilled);
  const box = {
    left: -Math.floor(art.width / 2) * scale,
    top: -art.height * scale,
    zIndex: depth,
  };
  return (
    <>
      <Animated.View style={[styles.object, box, glide]}>
        <Animated.View key={motion.startAt} style={hop}>
          <PixelArt image={litFurniture(art, ambience, true)} scale={scale} />
        </Animated.View>
      </Animated.View>
      {isSpilled && (
        <TapSpot
          label={t('room.putBack', {
            name: looseObjectNames(objectId)[language],
          })}
          foot={motion.to}
          depth={OVERLAY_DEPTH}
          scale={scale}
          sparkles
          onPress={() => roomLife.putBack(id)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  object: { position: 'absolute', pointerEvents: 'none' },
});
