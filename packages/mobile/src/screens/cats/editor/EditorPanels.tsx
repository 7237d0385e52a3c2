// The cat form's tabs, and the panel of the one that is open.

import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { SPACE } from '../../../theme/theme';
import BasicsPanel from './BasicsPanel';
import { useCatField } from './catForm';
import ColorsPanel from './ColorsPanel';
import MarkingsPanel from './MarkingsPanel';
import PatternPanel from './PatternPanel';
import PersonalityPanel from './PersonalityPanel';

const PANELS = {
  basics: BasicsPanel,
  pattern: PatternPanel,
  colors: ColorsPanel,
  markings: MarkingsPanel,
  personality: PersonalityPanel,
};

export type EditorTab = keyof typeof PANELS;

const ALL_TABS = Object.keys(PANELS) as EditorTab[];
const DRAWN_CAT_TABS: EditorTab[] = ['basics', 'personality'];

interface Props {
  tab: EditorTab;
  onTab(tab: EditorTab): void;
}

export default function EditorPanels({ tab, onTab }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [drawing] = useCatField('drawing');
  const { submitCount } = useFormState();
  const Panel = PANELS[tab];
  return (
    <>
      <ScrollView
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={[
          styles.bar,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
        contentContainerStyle={styles.tabs}
      >
        {(drawing ? DRAWN_CAT_TABS : ALL_TABS).map(each => (
          <Touchable
            key={each}
            role="tab"
            label={t(`cats.tab_${each}`)}
            aria-selected={each === tab}
            onPress={() => onTab(each)}
            style={[
              styles.tab,
              { borderColor: each === tab ? colors.progress : colors.card },
            ]}
          >
            <AppText
              variant="label"
              color={each === tab ? 'progress' : 'muted'}
            >
              {t(`cats.tab_${each}`)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
      <ScrollView
        // A refused save starts the panel afresh, at the top, where its error is.
        key={`${tab} ${submitCount}`}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.panel}
      >
        <Panel />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    paddingTop: 3,
    borderBottomWidth: 3,
  },
  panel: { padding: SPACE.l, gap: SPACE.l },
});
