// Makes a new cat or changes one, under a preview that stays in view.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import LeaveGuard from '../../../components/LeaveGuard';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/ServicesContext';
import { ownCats } from '../../../db/selectors';
import { useAction } from '../../../hooks/useAction';
import type { ScreenProps } from '../../../navigation/types';
import { AS_EDIT, catFormSchema, fieldsOf, type CatFields } from './catForm';
import CatPreview from './CatPreview';
import EditorPanels, { type EditorTab } from './EditorPanels';

export default function CatEditorScreen({
  navigation,
  route,
}: ScreenProps<'CatEditor'>) {
  const { catId, drawn, tab: firstTab = 'basics' } = route.params ?? {};
  const { t } = useTranslation();
  const { cats, notices, store } = useServices();
  const [tab, setTab] = useState<EditorTab>(firstTab);
  const [exit, setExit] = useState<'back' | 'toRoom'>();

  const form = useForm({
    resolver: standardSchemaResolver(catFormSchema),
    defaultValues: fieldsOf(store.get().cats[catId ?? '']),
  });
  const { formState, handleSubmit, setValue } = form;

  useEffect(() => {
    if (!drawn) return;
    setValue('png', drawn.png);
    setValue('drawing', drawn.drawing, AS_EDIT);
    setTab('basics');
  }, [drawn, setValue]);

  useEffect(() => {
    if (exit === 'toRoom') navigation.popTo('Tabs', { screen: 'LivingRoom' });
  }, [exit, navigation]);

  async function save(fields: CatFields) {
    if (exit) return;
    const { pickedColors, ...design } = fields;
    const isFirstCat = ownCats(store.get()).length === 0;
    await (catId ? cats.edit(catId, design) : cats.add(design));
    if (isFirstCat)
      notices.show({
        text: t('cats.movedIn', { name: design.name }),
        tone: 'info',
      });
    setExit(isFirstCat ? 'toRoom' : 'back');
  }

  const handleSave = useAction(
    handleSubmit(save, errors => setTab(errors.name ? 'basics' : 'personality'))
  );

  return (
    <Screen
      title={t(catId ? 'cats.editTitle' : 'cats.newTitle')}
      scrolls={false}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <FormProvider {...form}>
        <CatPreview />
        <EditorPanels tab={tab} onTab={setTab} />
      </FormProvider>
      <LeaveGuard
        hasChanges={formState.isDirty && !exit}
        isFinished={exit === 'back'}
      />
    </Screen>
  );
}
