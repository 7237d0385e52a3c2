// The street cats that the walker has come to know, and the souvenir shelf.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceList from '../../components/ChoiceList';
import Screen from '../../components/Screen';
import SouvenirShelf from './SouvenirShelf';
import StreetCatSlots from './StreetCatSlots';

const PARTS = ['cats', 'souvenirs'] as const;

export default function CollectionScreen() {
  const { t } = useTranslation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('cats');
  const title = t('common.tabCollection');
  return (
    <Screen title={title}>
      <ChoiceList
        label={title}
        choices={PARTS}
        nameOf={each => t(`street.${each}`)}
        value={part}
        onChange={each => setPart(each)}
        columns={PARTS.length}
      />
      {part === 'cats' ? <StreetCatSlots /> : <SouvenirShelf />}
    </Screen>
  );
}
