// Choices shown as pictures of the very cat that is being made.

import { catClip } from '@pawchime/shared/cats/catClip';
import type { CatAppearance } from '@pawchime/shared/cats/look';
import type { PixelImage } from '@pawchime/shared/pixels/image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PixelArt from '../../../components/PixelArt';
import Section from '../../../components/Section';
import { SPACE } from '../../../theme/theme';
import Option from './Option';

interface TileProps {
  choice: string;
  name: string;
  picture: PixelImage | undefined;
  isChosen: boolean;
  onChoose(choice: string): void;
}

const Tile = memo(function Tile({
  choice,
  name,
  picture,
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
        {picture && <PixelArt image={picture} scale={2} />}
      </Option>
    </View>
  );
});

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
            picture={catClip(catWith(choice), 'sit').frames[0]}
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
