// The first launch: language, each permission with its reason, then a first cat.
// Every step can be skipped.

import type { AnimationId } from '@pawchime/shared/cats/animationIds';
import { STREET_HEIGHT } from '@pawchime/shared/street/streetLayers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import MeterBar from '../../components/MeterBar';
import ScreenFooter from '../../components/ScreenFooter';
import StreetFigure from '../../components/StreetFigure';
import StreetScene from '../../components/StreetScene';
import StreetStatusBar from '../../components/StreetStatusBar';
import { APP_NAME, MASCOT } from '../../config/mascot';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { pixelScale } from '../../helpers/pixelScale';
import { useAction } from '../../hooks/useAction';
import { PERMISSIONS, type Permission } from '../../platform/permissions/types';
import { RADIUS, SPACE } from '../../theme/theme';
import LanguageChoices from '../settings/LanguageChoices';

const STEPS = ['welcome', ...PERMISSIONS, 'cat'] as const;
const POSES: Record<(typeof STEPS)[number], AnimationId> = {
  welcome: 'sit',
  motion: 'walk',
  location: 'walk',
  notifications: 'meow',
  bluetooth: 'groom',
  cat: 'petted',
};
const STREET_SHARE = 0.43;
const STROLL_PIXELS_PER_SECOND = 20;

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { permissions, settings, requestedScreen } = useServices();
  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? 'cat';
  const scale = pixelScale(
    (useWindowDimensions().height * STREET_SHARE) / STREET_HEIGHT
  );

  const handleNext = () => setIndex(index + 1);
  const handleAllow = useAction(async (permission: Permission) => {
    await permissions.ask(permission);
    handleNext();
  });
  const handleFinish = useAction(async (wantsCat: boolean) => {
    await settings.change({ isOnboarded: true });
    if (wantsCat) requestedScreen.set('CatEditor');
  });

  return (
    <>
      <StreetStatusBar />
      <ScrollView tabIndex={0} bounces={false}>
        <StreetScene
          scale={scale}
          speed={POSES[step] === 'walk' ? STROLL_PIXELS_PER_SECOND : 0}
          apron={RADIUS.xl}
        >
          <StreetFigure
            cat={MASCOT}
            animation={POSES[step]}
            facing="right"
            scale={scale}
            across={0.5}
          />
        </StreetScene>
        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          {step === 'welcome' ? (
            <AppText role="heading" variant="counter" centered>
              {APP_NAME}
            </AppText>
          ) : (
            <>
              <MeterBar
                label={t('onboarding.progress', {
                  step: index + 1,
                  total: STEPS.length,
                })}
                value={Math.round((100 * (index + 1)) / STEPS.length)}
              />
              <AppText role="heading" variant="title" centered>
                {t(`onboarding.${step}Title`)}
              </AppText>
            </>
          )}
          <AppText color="muted" centered>
            {t(`onboarding.${step}Body`)}
          </AppText>
          {step === 'welcome' && <LanguageChoices />}
        </View>
      </ScrollView>
      <ScreenFooter>
        {step === 'welcome' && (
          <Button label={t('onboarding.continue')} onPress={handleNext} />
        )}
        {step === 'cat' && (
          <Button
            icon="cat"
            label={t('onboarding.makeCat')}
            onPress={() => handleFinish(true)}
          />
        )}
        {step !== 'welcome' && step !== 'cat' && (
          <Button
            label={t('onboarding.allow')}
            onPress={() => handleAllow(step)}
          />
        )}
        {step !== 'welcome' && (
          <Button
            variant="quiet"
            label={t('onboarding.notNow')}
            onPress={step === 'cat' ? () => handleFinish(false) : handleNext}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: {
    marginTop: -RADIUS.xl,
    borderRadius: RADIUS.xl,
    padding: SPACE.xl,
    paddingBottom: SPACE.s,
    gap: SPACE.l,
  },
});
