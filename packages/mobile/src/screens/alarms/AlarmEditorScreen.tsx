// Sets a new alarm, or an out-and-back pair, or changes an existing one.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { ALARM_TYPES, type AlarmType } from '@pawchime/shared/alarms/alarm';
import { targetText } from '@pawchime/shared/alarms/target';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChoiceList from '../../components/ChoiceList';
import ConfirmDialog from '../../components/ConfirmDialog';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import LeaveGuard from '../../components/LeaveGuard';
import RowList from '../../components/RowList';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import { presetTargets, usualTarget } from '../../config/presets';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import PocketNotice from '../pocket/PocketNotice';
import { alarmFormSchema, rangeFor } from './alarmForm';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

export default function AlarmEditorScreen({
  route,
}: ScreenProps<'AlarmEditor'>) {
  const { t } = useTranslation();
  const { alarms } = useServices();
  const format = useFormat();
  const {
    alarmId = '',
    type = 'steps',
    isRoundTrip = false,
  } = route.params ?? {};
  const existing = useStore(state => state.alarms[alarmId]);
  const units = useStore(state => state.settings.units);
  const [isFinished, setIsFinished] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const start = existing ?? {
    type,
    target: usualTarget(type, units),
    label: '',
    punctual: true,
    repeat: false,
  };
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    resolver: standardSchemaResolver(alarmFormSchema(units)),
    defaultValues: {
      type: start.type,
      target: targetText(start.target, start.type, units),
      label: start.label,
      punctual: start.punctual,
      repeat: start.repeat,
      isRoundTrip,
    },
  });
  const fields = watch();
  const presets = presetTargets(fields.type, units);

  function handleType(next: AlarmType) {
    if (next === fields.type) return;
    setValue('type', next, AS_EDIT);
    setValue(
      'target',
      targetText(
        next === start.type ? start.target : usualTarget(next, units),
        next,
        units
      ),
      AS_EDIT
    );
  }

  function handleRoundTrip(value: boolean) {
    setValue('isRoundTrip', value, AS_EDIT);
    // The pair has labels of its own, and a hidden field must not block saving.
    if (value) setValue('label', '', AS_EDIT);
  }

  const handleSave = useAction(
    handleSubmit(async ({ isRoundTrip: isPair, ...plan }) => {
      if (isFinished) return;
      if (existing) await alarms.edit(existing.id, plan);
      else await (isPair ? alarms.armRoundTrip(plan) : alarms.arm(plan));
      setIsFinished(true);
    })
  );

  const handleDelete = useAction(async () => {
    setIsDeleting(false);
    await alarms.remove(alarmId);
    setIsFinished(true);
  });

  return (
    <Screen
      title={t(alarmId ? 'alarms.editTitle' : 'alarms.newTitle')}
      headerEnd={
        existing && (
          <IconButton
            icon="trash"
            label={t('alarms.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={
        <Button
          icon="alarm-clock"
          label={t(alarmId ? 'common.save' : 'alarms.arm')}
          onPress={handleSave}
        />
      }
    >
      <ChoiceList
        label={t('alarms.type')}
        choices={ALARM_TYPES}
        columns={2}
        nameOf={choice => t(`alarms.${choice}`)}
        value={fields.type}
        onChange={handleType}
      />
      <FormField
        control={control}
        name="target"
        label={t(fields.isRoundTrip ? 'alarms.wholeWay' : 'alarms.target')}
        unit={t(`alarms.unit_${fields.type === 'steps' ? 'steps' : units}`)}
        inputMode={fields.type === 'steps' ? 'numeric' : 'decimal'}
        errorValues={format.range(fields.type, rangeFor(fields))}
        selectTextOnFocus
        isFigure
      />
      <ChoiceList
        label={t('alarms.presets')}
        choices={presets}
        columns={3}
        nameOf={target =>
          fields.type === 'steps'
            ? format.number(target)
            : format.target({ type: fields.type, target })
        }
        value={presets.find(
          target => targetText(target, fields.type, units) === fields.target
        )}
        onChange={target =>
          setValue('target', targetText(target, fields.type, units), AS_EDIT)
        }
      />
      <RowList>
        {!alarmId && (
          <SwitchRow
            title={t('alarms.roundTrip')}
            subtitle={t('alarms.roundTripBody')}
            value={fields.isRoundTrip}
            onChange={handleRoundTrip}
          />
        )}
        <SwitchRow
          title={t('alarms.punctual')}
          subtitle={t(
            fields.punctual ? 'alarms.punctualOn' : 'alarms.punctualOff'
          )}
          value={fields.punctual}
          onChange={value => setValue('punctual', value, AS_EDIT)}
        />
        {!fields.isRoundTrip && (
          <SwitchRow
            title={t('alarms.repeat')}
            subtitle={t('alarms.repeatBody')}
            value={fields.repeat}
            onChange={value => setValue('repeat', value, AS_EDIT)}
          />
        )}
      </RowList>
      {!fields.isRoundTrip && (
        <FormField
          control={control}
          name="label"
          label={t('alarms.label')}
          hint={t('alarms.labelExample')}
        />
      )}
      <PocketNotice place="editor" />

      <LeaveGuard hasChanges={formState.isDirty} isFinished={isFinished} />
      {isDeleting && (
        <ConfirmDialog
          title={t('alarms.deleteTitle')}
          body={t('alarms.deleteBody')}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
