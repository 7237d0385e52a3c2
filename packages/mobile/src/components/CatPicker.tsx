// A grid of cats, of which one is chosen. It scrolls by itself and draws only
// the rows in sight, so put it in a `Screen` with `scrolls={false}`.

import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Cat } from '../db/schema/cats';
import { RADIUS, SPACE } from '../theme/theme';
import AppText from './AppText';
import CatSprite from './CatSprite';
import DeferredCat from './DeferredCat';
import Icon from './Icon';
import Touchable from './Touchable';

const COLUMNS = 3;

interface Props {
  label: string;
  cats: Cat[];
  chosenId: string | null | undefined;
  onChoose(catId: string): void;
  /** Scrolls with the grid, above it. */
  header?: ReactElement;
}

export default function CatPicker({
  label,
  cats,
  chosenId,
  onChoose,
  header,
}: Props) {
  const { colors } = useTheme();

  function renderCat({ item: cat }: { item: Cat }) {
    const isChosen = cat.id === chosenId;
    return (
      <View style={styles.cell}>
        <Touchable
          role="radio"
          label={cat.name}
          aria-checked={isChosen}
          onPress={() => onChoose(cat.id)}
          style={[
            styles.cat,
            {
              backgroundColor: colors.card,
              borderColor: isChosen ? colors.progress : colors.inset,
            },
          ]}
        >
          <DeferredCat scale={2}>
            <CatSprite cat={cat} scale={2} />
          </DeferredCat>
          <AppText variant="label" centered numberOfLines={2}>
            {cat.name}
          </AppText>
          {isChosen && (
            <View style={styles.tick}>
              <Icon name="check" color="progress" />
            </View>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <FlatList
      role="radiogroup"
      aria-label={label}
      data={cats}
      renderItem={renderCat}
      numColumns={COLUMNS}
      initialNumToRender={5}
      maxToRenderPerBatch={2}
      windowSize={3}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.xl },
  header: { padding: SPACE.xs, paddingBottom: SPACE.m },
  cell: { width: `${100 / COLUMNS}%`, padding: SPACE.xs },
  cat: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.s,
    borderWidth: 2,
    borderRadius: RADIUS.l,
  },
  tick: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
