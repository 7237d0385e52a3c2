// One cassette. A tap plays it, or stops it if it is playing.

import { cassetteClip } from '@pawchime/shared/sound/cassettes';
import { TAPES, type TapeId } from '@pawchime/shared/sound/catalog';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Sprite from '../../../components/Sprite';
import Touchable from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/useFormat';
import { useSignal, useStore } from '../../../hooks/useStore';
import { RADIUS, SPACE } from '../../../theme/theme';

export default function TapeRow({ id }: { id: TapeId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { tapes } = useServices().sound;
  const { tapeId, stopsAt } = useSignal(tapes);
  const name = useStore(state => TAPES[id].title[state.settings.language]);
  const isPlaying = id === tapeId;
  const cassette = useMemo(() => {
    const turning = cassetteClip(id);
    return isPlaying
      ? turning
      : { ...turning, frames: turning.frames.slice(0, 1) };
  }, [id, isPlaying]);
  const ending = stopsAt
    ? t('furnishing.stopsAt', { time: format.time(stopsAt) })
    : t('furnishing.playsOn');
  const status = isPlaying ? ending : undefined;

  return (
    <Touchable
      label={t(isPlaying ? 'furnishing.stopNamed' : 'furnishing.play', {
        name,
      })}
      accessibilityHint={status}
      onPress={() => (isPlaying ? tapes.stop() : tapes.play(id))}
    >
      <Row
        leading={<Sprite clip={cassette} scale={2} />}
        title={name}
        subtitle={status}
        trailing={
          <View
            style={[
              styles.key,
              { backgroundColor: isPlaying ? colors.progress : colors.inset },
            ]}
          >
            <Icon
              name={isPlaying ? 'stop' : 'play'}
              color={isPlaying ? 'card' : 'text'}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { padding: SPACE.s, borderRadius: RADIUS.xl },
});
