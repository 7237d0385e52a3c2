// Choices shown as pictures of the very cat that is being made.

import type { CatAppearance } from '@pawchime/shared/cats/look';
import { deepEqual } from 'fast-equals';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import CatSprite from '../../../components/CatSprite';
import DeferredCat from '../../../components/DeferredCat';
import Section from '../../../components/Section';
import { SPACE } from '../../../theme/theme';
import Option from './Option';

const SCALE = 2;

interface TileProps {
  choice: string;
  name: string;
  cat: CatAppearance;
  isChosen: boolean;
  onChoose(choice: string): void;
}

const Tile = memo(function Tile({
  choice,
  name,
  cat,
  isChosen,
  onChoose,
}: TileProps) {
  return (
    <View style={styles.cell}>
      <Option
        label={name}
        isChosen={isChosen}
        onPress={() => onChoose(choice)}
        style={styles.tile}
      >
        <DeferredCat scale={SCALE}>
          <CatSprite cat={cat} scale={SCALE} />
        </DeferredCat>
      </Option>
    </View>
  );
}, deepEqual);

interface Props<Value> {
  title: string;
  choices: readonly Value[];
  nameOf(choice: Value): string;
  /** The cat as it would look with this choice. */
  catWith(choice: Value): CatAppearance;
  value: Value;
  /** Keep it the same function, so that only the tiles that change render. */
  onChange(value: Value): void;
}

export default function PicturePicker<Value extends string>({
  title,
  choices,
  nameOf,
  catWith,
  value,
  onChange,
}: Props<Value>) {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {choices.map(choice => (
          <Tile
            key={choice}
            choice={choice}
            name={nameOf(choice)}
            cat={catWith(choice)}
            isChosen={choice === value}
            onChoose={onChange}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.3%', padding: SPACE.xs },
  tile: { flexGrow: 1 },
});
