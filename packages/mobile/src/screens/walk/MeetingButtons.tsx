// The answers to a meeting, in one row under the thumb.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { SPACE } from '../../theme/theme';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import type { MeetingStage } from './useMeetingStage';

/** Long enough that a double tap on the last answer does not skip the ending. */
const MOVE_ON_AFTER_MS = 500;

interface Props {
  stage: MeetingStage;
  /** For the button that ends a meeting once it is over. */
  leaveLabel: string;
}

function MoveOnButton({ stage, leaveLabel }: Props) {
  const isReady = useHasElapsed(MOVE_ON_AFTER_MS);
  return (
    <Button
      icon="paw"
      label={leaveLabel}
      disabled={!isReady || stage.phase === 'leaving'}
      onPress={stage.leave}
    />
  );
}

export default function MeetingButtons({ stage, leaveLabel }: Props) {
  const { t } = useTranslation();
  // They stay while the cat leaves, so a second tap cannot hit what replaces them.
  const isLeaving = stage.phase === 'leaving';
  const { isFed, isPetted } = stage.meeting;
  if (stage.isOver)
    return <MoveOnButton stage={stage} leaveLabel={leaveLabel} />;

  return (
    <View style={styles.row}>
      <IconButton
        icon="close"
        label={t('street.later')}
        disabled={isLeaving}
        onPress={stage.putOff}
      />
      {stage.type === 'stranger' ? (
        <>
          <Button
            icon={isFed ? 'check' : 'fish'}
            label={t('street.feed')}
            variant={isFed ? 'secondary' : 'primary'}
            disabled={isFed || isLeaving}
            onPress={() => stage.give('feed')}
            style={styles.answer}
          />
          <Button
            icon={isPetted ? 'check' : 'hand'}
            label={t('street.pet')}
            variant={isFed ? 'primary' : 'secondary'}
            disabled={isPetted || isLeaving}
            onPress={() => stage.give('pet')}
            style={styles.answer}
          />
        </>
      ) : (
        <Button
          icon="gift"
          label={t('street.pickUp')}
          disabled={isLeaving}
          onPress={() => stage.give('pickUp')}
          style={styles.answer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  answer: { flex: 1 },
});
