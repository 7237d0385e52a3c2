// The nicknames in reach, or why nobody can be found.

import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Section from '../../components/Section';
import { useServices } from '../../context/ServicesContext';
import { useSignal } from '../../hooks/useStore';
import BluetoothCallout from './BluetoothCallout';
import { useBluetoothProblem } from './useBluetoothProblem';

export default function PeopleNear() {
  const { t } = useTranslation();
  const { nearby } = useServices();
  const near = useSignal(nearby.near);
  const canScan = useSignal(nearby.canScan);
  const problem = useBluetoothProblem(true);
  if (problem) return <BluetoothCallout problem={problem} />;

  return (
    <Section title={t('nearby.near')}>
      {!canScan && <BluetoothCallout problem="scanFailed" />}
      <RowList>
        {near.map(nickname => (
          <Row key={nickname} icon="smartphone" title={nickname} />
        ))}
        {near.length === 0 && (
          <Row
            icon="users"
            title={t('nearby.nobody')}
            subtitle={t('nearby.nobodyBody')}
          />
        )}
      </RowList>
    </Section>
  );
}
