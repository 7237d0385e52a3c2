// One street cat's page: what is known of it so far, and its buzz.

import { isFriend } from '@pawchime/shared/encounters/friendship';
import { streetCatKind } from '@pawchime/shared/encounters/streetCats/kinds';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import Card from '../../components/Card';
import CatSprite from '../../components/CatSprite';
import Chip from '../../components/Chip';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import {
  residentOf,
  streetCatAppearance,
} from '../../services/encounters/collection';
import { SPACE } from '../../theme/theme';
import BuzzRhythm from './BuzzRhythm';
import FamiliarityMeter from './FamiliarityMeter';
import RarityMark from './RarityMark';
import StreetCatPortrait from './StreetCatPortrait';
import StreetCatStory from './StreetCatStory';

const PORTRAIT_SCALE = 4;

export default function StreetCatScreen({
  route,
  navigation,
}: ScreenProps<'StreetCat'>) {
  const { t } = useTranslation();
  const { encounters, notices, platform, settings } = useServices();
  const kind = streetCatKind(route.params.kindId);
  const language = useStore(state => state.settings.language);
  const progress = useStore(state => state.streetCats[kind.id]);
  const roomId = useStore(state => residentOf(state, kind.id)?.roomId);
  const cat = useStore(state => streetCatAppearance(state, kind.id));
  const name = kind.names[language];
  const canInvite = isFriend(progress) && !roomId;

  const handleInvite = useAction(async () => {
    await encounters.inviteBack(kind.id);
    notices.show({ text: t('street.movesIn', { name }), tone: 'info' });
  });
  const handleVisit = useAction(async (currentRoomId: string) => {
    await settings.change({ currentRoomId });
    navigation.popTo('Tabs', { screen: 'LivingRoom' });
  });

  return (
    <Screen
      title={progress ? name : t('street.unknown')}
      footer={
        roomId ? (
          <Button
            icon="sofa"
            label={t('street.visit')}
            onPress={() => handleVisit(roomId)}
          />
        ) : (
          canInvite && (
            <Button
              icon="home"
              label={t('street.inviteBack')}
              onPress={handleInvite}
            />
          )
        )
      }
    >
      <Card>
        <View style={styles.portrait}>
          {progress ? (
            <CatSprite cat={cat} animation="sit" scale={PORTRAIT_SCALE} />
          ) : (
            <StreetCatPortrait
              kind={kind}
              isMet={false}
              scale={PORTRAIT_SCALE}
            />
          )}
        </View>
        <View style={styles.facts}>
          <RarityMark rarity={kind.rarity} />
          {progress && (
            <AppText variant="label" color="muted">
              {t('street.metCount', { count: progress.metCount })}
            </AppText>
          )}
        </View>
        {progress ? (
          <FamiliarityMeter familiarity={progress.familiarity} />
        ) : (
          <AppText>{t('street.unknownBody')}</AppText>
        )}
      </Card>
      {canInvite && (
        <Callout icon="heart" text={t('street.backOnStreet', { name })} />
      )}
      {progress && (
        <>
          <StreetCatStory kind={kind} familiarity={progress.familiarity} />
          <Section title={t('street.personality')}>
            <Card style={styles.lines}>
              <AppText>{kind.personality[language]}</AppText>
              <AppText>{kind.habits[language]}</AppText>
            </Card>
          </Section>
        </>
      )}
      <Section title={t('street.buzz')}>
        <Card>
          <BuzzRhythm beats={kind.signature} />
          <AppText variant="small" color="muted">
            {t('street.buzzHint')}
          </AppText>
          <Chip
            label={t('street.feelBuzz')}
            onPress={() => platform.wrist.buzzPhone(kind.signature)}
          />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center' },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.s,
  },
  lines: { gap: SPACE.xs },
});
