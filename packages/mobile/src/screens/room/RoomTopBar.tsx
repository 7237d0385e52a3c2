// The coins and the music switch, floating over the top of the wall.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CoinPill from '../../components/CoinPill';
import IconButton from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';

export default function RoomTopBar() {
  const { t } = useTranslation();
  const { settings, run } = useServices();
  const insets = useSafeAreaInsets();
  const coins = useStore(state => state.wallet.coins);
  const isMuted = useStore(state => state.settings.isMusicMuted);
  return (
    <View style={[styles.bar, { top: insets.top + SPACE.xs }]}>
      <CoinPill coins={coins} />
      <IconButton
        icon={isMuted ? 'volume-x' : 'volume-2'}
        label={t(isMuted ? 'room.unmute' : 'room.mute')}
        onPress={() => run(settings.change({ isMusicMuted: !isMuted }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACE.s,
    right: SPACE.s,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
