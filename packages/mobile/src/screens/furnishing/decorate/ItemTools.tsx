// Moves the selected item a square at a time, or puts it away, with no dragging.

import { furnitureKind } from '@pawchime/shared/room/furniture/catalog';
import type { PlacedItem } from '@pawchime/shared/room/furniture/types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import { useStore } from '../../../hooks/useStore';
import { SPACE } from '../../../theme/theme';
import type { Arranging } from './useArranging';

const DIRECTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'right', x: 1, y: 0 },
] as const;

export default function ItemTools({
  item,
  arranging,
}: {
  item: PlacedItem;
  arranging: Arranging;
}) {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  return (
    <View style={styles.tools}>
      <View style={styles.line}>
        <AppText
          role="heading"
          variant="strong"
          numberOfLines={1}
          style={styles.fill}
        >
          {furnitureKind(item.catalogId).names[language]}
        </AppText>
        <Chip
          label={t('furnishing.leaveHere')}
          onPress={() => arranging.select()}
        />
      </View>
      <View style={styles.line}>
        {DIRECTIONS.map(({ name, ...direction }) => (
          <IconButton
            key={name}
            icon={`chevron-${name}`}
            label={t(`furnishing.${name}`)}
            onPress={() => arranging.nudge(item, direction)}
          />
        ))}
        <Chip
          label={t('furnishing.putAway')}
          onPress={() => arranging.putAway(item.id)}
          style={styles.last}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: SPACE.s, paddingHorizontal: SPACE.l },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  fill: { flex: 1 },
  last: { marginLeft: 'auto' },
});
