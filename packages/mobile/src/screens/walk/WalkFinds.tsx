// The souvenirs that one walk brought home.

import { souvenirArt } from '@pawchime/shared/encounters/souvenirs/art';
import { souvenirType } from '@pawchime/shared/encounters/souvenirs/catalog';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import PixelArt from '../../components/PixelArt';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Section from '../../components/Section';
import { useStore } from '../../hooks/useStore';
import { countByType } from '../../services/encounters/collection';

export default function WalkFinds({ walkId }: { walkId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const language = useStore(state => state.settings.language);
  const souvenirs = useStore(state => state.souvenirs);
  const counts = countByType(
    Object.values(souvenirs).filter(each => each.walkId === walkId)
  );
  if (counts.size === 0) return null;
  return (
    <Section title={t('street.foundOnWalk')}>
      <RowList>
        {[...counts].map(([typeId, count]) => (
          <Row
            key={typeId}
            leading={<PixelArt image={souvenirArt(typeId)} scale={2} />}
            title={souvenirType(typeId).names[language]}
            value={count > 1 ? `×${count}` : undefined}
            onPress={() => navigate('Souvenir', { typeId })}
          />
        ))}
      </RowList>
    </Section>
  );
}
