// The room's cats on its sheet: mood, what each is doing, and a way to pet it.

import { moodOf } from '@pawchime/shared/care/mood';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CatSprite from '../../components/CatSprite';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import MeterBar from '../../components/MeterBar';
import RowList from '../../components/RowList';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import type { Cat } from '../../db/schema/cats';
import { isAway } from '../../db/selectors';
import { useNow } from '../../hooks/useNow';
import { useSignal, useStore } from '../../hooks/useStore';
import { SPACE } from '../../theme/theme';
import { useScene } from './useScene';

const CATS_PER_PAGE = 12;

interface Props {
  cat: Cat;
  mood: number;
  /** Its answer to a tap, since the raised sheet may cover the bubble. */
  says: string | undefined;
}

const CatRow = memo(function CatRow({ cat, mood, says }: Props) {
  const { t } = useTranslation();
  const { roomLife, run } = useServices();
  const navigation = useNavigation();
  const { id, name, visitPeer: peer } = cat;
  const behaviourId = useScene(
    useCallback(
      scene => scene.cats.find(each => each.id === id)?.behaviourId,
      [id]
    )
  );
  const doing = isAway(cat)
    ? t('room.awayWith', { peer })
    : behaviourId && t(`room.doing_${behaviourId}`);
  const guest = cat.origin === 'visitor' && t('room.guestOf', { peer });
  const spokenMood = t('room.mood', { mood });
  return (
    <View style={styles.row}>
      <Touchable
        testID={`room-row-${id}`}
        label={[name, guest, doing, spokenMood].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('CatProfile', { catId: id })}
        style={[styles.row, styles.summary]}
      >
        <CatSprite cat={cat} scale={1.67} />
        <View style={styles.fill}>
          <AppText variant="strong" numberOfLines={1}>
            {name}
          </AppText>
          {guest && (
            <AppText variant="small" color="link">
              {guest}
            </AppText>
          )}
          <AppText variant="small" color={says ? 'link' : 'muted'}>
            {says ?? doing}
          </AppText>
          <View aria-hidden style={styles.mood}>
            <Icon name="heart" color="progress" size={12} />
            <View style={styles.fill}>
              <MeterBar label={spokenMood} value={mood} />
            </View>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="hand"
        label={t('room.pet', { name })}
        disabled={isAway(cat)}
        onPress={() => run(roomLife.pet(id))}
      />
    </View>
  );
});

export default function CatList({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const now = useNow();
  const remark = useDeferredValue(useSignal(useServices().roomLife.remark));
  const answer = remark?.occasion === 'answer' ? remark : undefined;
  const cats = useStore(state =>
    Object.values(state.cats).filter(cat => cat.roomId === roomId)
  );
  const [shownCount, setShownCount] = useState(CATS_PER_PAGE);
  if (cats.length === 0) return null;
  return (
    <Section title={t('room.cats', { count: cats.length })}>
      <RowList>
        {cats.slice(0, shownCount).map(cat => (
          <CatRow
            key={cat.id}
            cat={cat}
            mood={moodOf(cat, now)}
            says={answer?.catId === cat.id ? answer.line : undefined}
          />
        ))}
      </RowList>
      {cats.length > shownCount && (
        <Button
          variant="quiet"
          label={t('room.moreCats')}
          onPress={() => setShownCount(shownCount + CATS_PER_PAGE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  summary: { flex: 1, paddingVertical: SPACE.m },
  fill: { flex: 1 },
  mood: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: SPACE.xs,
  },
});
