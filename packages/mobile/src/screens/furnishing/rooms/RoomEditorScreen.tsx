// Adds a room, or changes or removes one: its name, background and music.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  BACKGROUND_IDS,
  type BackgroundId,
} from '@pawchime/shared/room/geometry';
import { MUSIC, MUSIC_IDS } from '@pawchime/shared/sound/catalog';
import { useFocusEffect } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import FormField from '../../../components/FormField';
import IconButton from '../../../components/IconButton';
import LeaveGuard from '../../../components/LeaveGuard';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { useStore } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { roomName } from '../../../services/rooms/roomName';
import {
  roomPlanSchema,
  roomToMoveInto,
  type RoomPlan,
} from '../../../services/rooms/roomService';
import BackgroundChoices from './BackgroundChoices';
import TickRow from './TickRow';

const AS_EDIT = { shouldDirty: true };

/** Each new room starts with the next background and its tune. */
function suggestedPlan(roomCount: number, t: TFunction): RoomPlan {
  const backgroundId =
    BACKGROUND_IDS[roomCount % BACKGROUND_IDS.length] ?? 'tatami';
  return {
    name: t('furnishing.roomNumber', { number: roomCount + 1 }),
    backgroundId,
    musicTrackId: backgroundId,
  };
}

export default function RoomEditorScreen({ route }: ScreenProps<'RoomEditor'>) {
  const { t } = useTranslation();
  const { rooms, sound } = useServices();
  const roomId = route.params?.roomId ?? '';
  const { existing, refuge, roomCount, language } = useStore(state => ({
    existing: state.rooms[roomId],
    refuge: roomToMoveInto(state, roomId),
    roomCount: Object.keys(state.rooms).length,
    language: state.settings.language,
  }));
  const [isFinished, setIsFinished] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);
  const [isListening, setIsListening] = useState(false);

  const start: RoomPlan = existing
    ? { ...existing, name: roomName(existing, t) }
    : suggestedPlan(roomCount, t);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(roomPlanSchema),
    defaultValues: start,
  });
  const [backgroundId, musicTrackId] = useWatch({
    control,
    name: ['backgroundId', 'musicTrackId'],
  });

  useFocusEffect(
    useCallback(
      () => (isListening ? sound.previewMusic(musicTrackId) : undefined),
      [sound, isListening, musicTrackId]
    )
  );

  function handleBackground(next: BackgroundId) {
    if (musicTrackId === backgroundId) setValue('musicTrackId', next, AS_EDIT);
    setValue('backgroundId', next, AS_EDIT);
  }

  const handleSave = useAction(
    handleSubmit(async plan => {
      if (isFinished) return;
      // An untouched name is left as it is stored, so the first room's still follows the language.
      const { name, ...style } = plan;
      if (existing)
        await rooms.edit(roomId, name === start.name ? style : plan);
      else await rooms.add(plan);
      setIsFinished(true);
    })
  );

  const handleRemove = useAction(async () => {
    setIsRemoving(false);
    await rooms.remove(roomId);
    setIsFinished(true);
  });

  return (
    <Screen
      title={t(roomId ? 'furnishing.editRoom' : 'furnishing.newRoom')}
      headerEnd={
        existing &&
        refuge && (
          <IconButton
            icon="trash"
            label={t('furnishing.removeRoom')}
            onPress={() => setIsRemoving(true)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <FormField
        control={control}
        name="name"
        label={t('furnishing.roomName')}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <Section title={t('furnishing.background')}>
        <BackgroundChoices
          label={t('furnishing.background')}
          value={backgroundId}
          onChange={handleBackground}
        />
      </Section>
      <Section title={t('furnishing.music')}>
        <View role="radiogroup" aria-label={t('furnishing.music')}>
          <RowList>
            {MUSIC_IDS.map(id => (
              <TickRow
                key={id}
                role="radio"
                icon="music"
                title={MUSIC[id].title[language]}
                isOn={id === musicTrackId}
                onPress={() => {
                  setValue('musicTrackId', id, AS_EDIT);
                  setIsListening(true);
                }}
              />
            ))}
          </RowList>
        </View>
      </Section>

      <LeaveGuard hasChanges={formState.isDirty} isFinished={isFinished} />
      {isRemoving && refuge && (
        <ConfirmDialog
          title={t('furnishing.removeTitle', { name: start.name })}
          body={t('furnishing.removeBody', { name: roomName(refuge, t) })}
          confirmLabel={t('furnishing.remove')}
          onConfirm={handleRemove}
          onCancel={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}
