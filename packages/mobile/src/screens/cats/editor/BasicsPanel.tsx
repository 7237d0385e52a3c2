// The cat's name and halo, and its breed or the drawing that stands in for it.

import { BREEDS } from '@pawchime/shared/cats/breeds';
import { BREED_IDS } from '@pawchime/shared/cats/look';
import { useDeferredValue, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Callout from '../../../components/Callout';
import ConfirmDialog from '../../../components/ConfirmDialog';
import FormField from '../../../components/FormField';
import RowList from '../../../components/RowList';
import SwitchRow from '../../../components/SwitchRow';
import { useStore } from '../../../hooks/useStore';
import { useAppearance, useCatField, type CatFields } from './catForm';
import PicturePicker from './PicturePicker';

function BreedPicker() {
  const { t } = useTranslation();
  const language = useStore(state => state.settings.language);
  const [breedId, setBreedId] = useCatField('breedId');
  // A halo redraws all sixteen pictures, which the preview should not wait for.
  const cat = useDeferredValue(useAppearance());
  return (
    <PicturePicker
      title={t('cats.breed')}
      choices={BREED_IDS}
      nameOf={choice => BREEDS[choice].names[language]}
      catWith={choice => ({ ...cat, breedId: choice })}
      value={breedId}
      onChange={setBreedId}
    />
  );
}

export default function BasicsPanel() {
  const { t } = useTranslation();
  const { control } = useFormContext<CatFields>();
  const [isAngel, setIsAngel] = useCatField('isAngel');
  const [drawing, setDrawing] = useCatField('drawing');
  const [isRemoving, setIsRemoving] = useState(false);

  function handleRemove() {
    setIsRemoving(false);
    setDrawing(null);
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('cats.name')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <RowList>
        <SwitchRow
          title={t('cats.angel')}
          subtitle={t('cats.angelBody')}
          value={isAngel}
          onChange={setIsAngel}
        />
      </RowList>
      {drawing ? (
        <Callout
          icon="pencil"
          text={t('cats.drawn')}
          action={{
            label: t('cats.removeDrawing'),
            onPress: () => setIsRemoving(true),
          }}
        />
      ) : (
        <BreedPicker />
      )}
      {isRemoving && (
        <ConfirmDialog
          title={t('cats.removeDrawingTitle')}
          body={t('cats.removeDrawingBody')}
          confirmLabel={t('common.delete')}
          onConfirm={handleRemove}
          onCancel={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
