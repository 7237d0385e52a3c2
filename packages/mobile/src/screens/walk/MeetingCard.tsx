// The words of a meeting: who or what it is, and the story or note that it tells.

import { chaptersTold } from '@pawchime/shared/encounters/friendship';
import { souvenirArt } from '@pawchime/shared/encounters/souvenirs/art';
import { souvenirType } from '@pawchime/shared/encounters/souvenirs/catalog';
import type { StreetCatKind } from '@pawchime/shared/encounters/streetCats/types';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import PixelArt from '../../components/PixelArt';
import { useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';
import FamiliarityMeter from '../collection/FamiliarityMeter';
import RarityMark from '../collection/RarityMark';
import { useStack } from '../collection/useStack';
import type { MeetingStage } from './useMeetingStage';

interface Props {
  stage: MeetingStage;
}

/** The buttons keep a screen reader's focus, so each new line is read out. */
function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}

function CatWords({ stage, kind }: Props & { kind: StreetCatKind }) {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const { familiarity, isMovingIn } = stage;
  const name = kind.names[language];
  const title = isMovingIn ? t('street.movesIn', { name }) : name;
  const line =
    kind.story[language][chaptersTold(familiarity) - 1] ??
    t('street.firstLook', { name });
  useAnnouncement(`${title}\n${line}`);
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title" style={styles.fill}>
          {title}
        </AppText>
        {!isMovingIn && <RarityMark rarity={kind.rarity} />}
      </View>
      <FamiliarityMeter familiarity={familiarity} />
      <AppText>{line}</AppText>
    </>
  );
}

function SouvenirWords({ stage: { meeting, kind, isOver } }: Props) {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const { id, names, notes } = souvenirType(meeting.souvenirTypeId);
  const count = useStack(id).length;
  const offer = kind
    ? t('street.gift', { name: kind.names[language] })
    : t('street.glint');
  const line = isOver ? notes[language] : offer;
  useAnnouncement(`${names[language]}\n${line}`);
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.fill}>
          <AppText role="heading" variant="title">
            {names[language]}
          </AppText>
          <AppText variant="label" color={count > 0 ? 'progress' : 'link'}>
            {count > 0 ? t('street.owned', { count }) : t('street.isNew')}
          </AppText>
        </View>
        <PixelArt image={souvenirArt(id)} scale={3} />
      </View>
      <AppText>{line}</AppText>
    </>
  );
}

export default function MeetingCard({ stage }: Props) {
  return (
    <Card
      testID="meeting"
      fill={stage.isMovingIn ? 'noticeSurface' : 'card'}
      style={styles.card}
    >
      {stage.kind && stage.type === 'stranger' ? (
        <CatWords stage={stage} kind={stage.kind} />
      ) : (
        <SouvenirWords stage={stage} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s, paddingVertical: SPACE.m },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  fill: { flex: 1 },
});
