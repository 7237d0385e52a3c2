// Slides the current notice in at the top. A problem stays until it is closed.

import { SECOND } from '@pawchime/shared/time/localTime';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../context/ServicesContext';
import { useSignal } from '../hooks/useStore';
import { SPACE } from '../theme/theme';
import AppText from './AppText';
import Card from './Card';
import Chip from './Chip';
import IconButton from './IconButton';

const SHOWN_FOR_MS = 8 * SECOND;
const SLIDE_IN = {
  animationName: { from: { transform: [{ translateY: -120 }] } },
  animationDuration: 220,
};

export default function NoticeBanner() {
  const { t } = useTranslation();
  const { notices, run } = useServices();
  const notice = useSignal(notices);
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    if (notice.tone === 'problem') return;
    const timer = setTimeout(() => notices.show(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice) return null;
  const { text, tone, action } = notice;
  return (
    <Animated.View
      style={[
        styles.place,
        { top: insets.top + SPACE.s },
        isStill ? {} : SLIDE_IN,
      ]}
    >
      <Card
        role="alert"
        fill={tone === 'problem' ? 'dangerSurface' : 'noticeSurface'}
        style={styles.banner}
      >
        <AppText variant="label" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Chip
            label={action.label}
            onPress={() => {
              notices.show(null);
              run(action.run());
            }}
          />
        )}
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => notices.show(null)}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: SPACE.m, right: SPACE.m },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.s,
    paddingLeft: SPACE.l,
    borderBottomWidth: 4,
  },
  text: { flex: 1 },
});
