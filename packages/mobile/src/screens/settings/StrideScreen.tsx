// Sets the stride, by typing it or by taking what GPS measured on a walk.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  measuredStride,
  readStride,
  STRIDE_CM,
} from '@pawchime/shared/walking/stride';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import FormField from '../../components/FormField';
import LeaveGuard from '../../components/LeaveGuard';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { finishedWalks } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';

const strideFormSchema = z.object({
  strideCm: z
    .string()
    .transform(readStride)
    .pipe(z.number('settings.strideRange')),
});

export default function StrideScreen() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const format = useFormat();
  const strideCm = useStore(state => state.settings.strideCm);
  const measuredWalk = useStore(state =>
    finishedWalks(state).find(measuredStride)
  );
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(strideFormSchema),
    defaultValues: { strideCm: String(strideCm) },
  });

  const offered = measuredWalk && measuredStride(measuredWalk);
  const stride = t('common.centimeters', { value: offered ?? 0 });
  const handleSave = useAction(
    handleSubmit(async changes => {
      await settings.change(changes);
      setIsFinished(true);
    })
  );

  return (
    <Screen
      title={t('settings.stride')}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <FormField
        control={control}
        name="strideCm"
        label={t('settings.strideField')}
        unit={t('settings.strideUnit')}
        hint={t('settings.strideBody')}
        errorValues={STRIDE_CM}
        inputMode="numeric"
        selectTextOnFocus
        isFigure
      />
      {measuredWalk ? (
        <Callout
          icon="map-pin"
          text={t('settings.strideOffer', {
            date: format.date(measuredWalk.startAt),
            stride,
          })}
          action={{
            label: t('settings.strideUse', { stride }),
            onPress: () =>
              setValue('strideCm', String(offered), {
                shouldDirty: true,
                shouldValidate: true,
              }),
          }}
        />
      ) : (
        <Callout icon="map-pin" text={t('settings.strideNoOffer')} />
      )}
      <LeaveGuard hasChanges={formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}
