// Who is walking beside the user, and the way to choose or make another cat.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Callout from '../../components/Callout';
import CatSprite from '../../components/CatSprite';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import { companionOf } from '../../db/selectors';
import { useStore } from '../../hooks/useStore';

export default function CompanionRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const companion = useStore(companionOf);
  if (!companion) {
    return (
      <Callout
        icon="cat"
        text={t('walk.alone')}
        action={{
          label: t('walk.makeCat'),
          onPress: () => navigate('CatEditor'),
        }}
      />
    );
  }
  return (
    <RowList>
      <Row
        leading={<CatSprite cat={companion} scale={1} />}
        title={t('walk.companion')}
        value={companion.name}
        onPress={() => navigate('Companion')}
      />
    </RowList>
  );
}
