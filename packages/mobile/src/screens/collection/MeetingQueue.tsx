// Small pictures of who and what is waiting, the newest first.

import { souvenirArt } from '@pawchime/shared/encounters/souvenirs/art';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import { StyleSheet, View } from 'react-native';
import PixelArt from '../../components/PixelArt';
import type { Meeting } from '../../db/schema/encounters';
import { SPACE } from '../../theme/theme';
import StreetCatPortrait from './StreetCatPortrait';

const SCALE = 1.5;

export default function MeetingQueue({ meetings }: { meetings: Meeting[] }) {
  return (
    <View style={styles.queue}>
      {meetings
        .toReversed()
        .map(({ id, kindId, souvenirTypeId }) =>
          kindId === null ? (
            <PixelArt
              key={id}
              image={souvenirArt(souvenirTypeId)}
              scale={SCALE}
            />
          ) : (
            <StreetCatPortrait
              key={id}
              kind={streetCatKind(kindId)}
              isMet
              scale={SCALE}
            />
          )
        )}
    </View>
  );
}

const styles = StyleSheet.create({
  queue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACE.xs,
  },
});
