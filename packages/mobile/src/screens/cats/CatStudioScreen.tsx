// Lists the user's cats, newest first, and makes new ones.

import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import CatSprite from '../../components/CatSprite';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { MASCOT } from '../../config/mascot';
import { useServices } from '../../context/ServicesContext';
import { ownCats } from '../../db/selectors';
import { useAction } from '../../hooks/useAction';
import { useStore } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { requireSpace } from '../../services/cats/catService';
import { SPACE } from '../../theme/theme';
import CatCard from './CatCard';

export default function CatStudioScreen({
  navigation,
}: ScreenProps<'CatStudio'>) {
  const { t } = useTranslation();
  const { store } = useServices();
  const cats = useStore(state =>
    ownCats(state).sort((a, b) => b.createdAt - a.createdAt)
  );

  const handleMake = useAction(async () => {
    requireSpace(store.get());
    navigation.navigate('CatEditor');
  });

  return (
    <Screen
      title={t('cats.studio')}
      scrolls={false}
      footer={
        <Button icon="plus" label={t('cats.make')} onPress={handleMake} />
      }
    >
      <FlatList
        data={cats}
        renderItem={({ item }) => <CatCard cat={item} />}
        numColumns={2}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={5}
        ListEmptyComponent={
          <EmptyState
            picture={<CatSprite cat={MASCOT} animation="loaf" scale={4} />}
            title={t('cats.emptyTitle')}
            body={t('cats.emptyBody')}
          />
        }
        contentContainerStyle={[styles.list, cats.length === 0 && styles.empty]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.l },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
