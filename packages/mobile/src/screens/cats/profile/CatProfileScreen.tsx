// A cat's own page, from which it is edited, taken on walks or deleted.

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import RowList from '../../../components/RowList';
import Screen from '../../../components/Screen';
import { useServices } from '../../../context/ServicesContext';
import { companionOf, isAway } from '../../../db/selectors';
import { useAction } from '../../../hooks/useAction';
import { useStore } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import CatCharacter from './CatCharacter';
import CatDay from './CatDay';
import CatStatus from './CatStatus';
import SillPortrait from './SillPortrait';

export default function CatProfileScreen({
  navigation,
  route,
}: ScreenProps<'CatProfile'>) {
  const { catId } = route.params;
  const { t } = useTranslation();
  const { cats, settings } = useServices();
  const cat = useStore(state => state.cats[catId]);
  const room = useStore(state => state.rooms[cat?.roomId ?? '']);
  const isCompanion = useStore(state => companionOf(state)?.id === catId);
  const [isDeleting, setIsDeleting] = useState(false);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!cat && isFocused) navigation.goBack();
  }, [cat, isFocused, navigation]);

  const handleWalk = useAction(() =>
    settings.change({ companionCatId: catId })
  );
  const handleDelete = useAction(() => {
    setIsDeleting(false);
    return cats.remove(catId);
  });

  if (!cat || !room) return null;
  // A visitor has a page too, but is someone else's to change.
  const isOwn = cat.origin !== 'visitor';
  return (
    <Screen
      title={cat.name}
      headerEnd={
        isOwn && (
          <IconButton
            icon="pencil"
            label={t('cats.edit')}
            onPress={() => navigation.navigate('CatEditor', { catId })}
          />
        )
      }
      footer={
        isOwn &&
        !isCompanion &&
        !isAway(cat) && (
          <Button
            icon="paw"
            label={t('cats.walkWithMe')}
            onPress={handleWalk}
          />
        )
      }
    >
      <SillPortrait cat={cat} room={room} />
      <CatStatus cat={cat} isCompanion={isCompanion} />
      {isOwn && <CatCharacter cat={cat} />}
      <CatDay key={catId} cat={cat} />
      {isOwn && (
        <RowList>
          <Row
            icon="trash"
            title={t('cats.delete')}
            isDestructive
            onPress={() => setIsDeleting(true)}
          />
        </RowList>
      )}

      {isDeleting && (
        <ConfirmDialog
          title={t('cats.deleteTitle', { name: cat.name })}
          body={t(
            cat.origin === 'street'
              ? 'cats.deleteFriendBody'
              : 'cats.deleteBody'
          )}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
