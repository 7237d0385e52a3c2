// One cat in Cat Studio's list, which opens its page.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CatSprite from '../../components/CatSprite';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import type { Cat } from '../../db/schema/cats';
import { isAway } from '../../db/selectors';
import { RADIUS, SPACE } from '../../theme/theme';
import { useWhereabouts } from './useWhereabouts';

export default memo(function CatCard({ cat }: { cat: Cat }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const whereabouts = useWhereabouts(cat);
  const mat = isAway(cat) ? colors.inset : colors.progressTrack;
  return (
    <Touchable
      label={`${cat.name}, ${whereabouts}`}
      onPress={() => navigation.navigate('CatProfile', { catId: cat.id })}
      style={styles.half}
    >
      <Card style={styles.card}>
        <View style={[styles.mat, { backgroundColor: mat }]}>
          <CatSprite
            cat={cat}
            scale={3}
            animation={isAway(cat) ? 'walk' : undefined}
          />
        </View>
        <View>
          <AppText variant="strong" centered numberOfLines={2}>
            {cat.name}
          </AppText>
          <AppText variant="small" color="muted" centered numberOfLines={2}>
            {whereabouts}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  half: { width: '50%', padding: SPACE.xs },
  card: { flexGrow: 1, gap: SPACE.s, padding: SPACE.s },
  mat: {
    alignItems: 'center',
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.m,
    borderRadius: RADIUS.s,
  },
});
