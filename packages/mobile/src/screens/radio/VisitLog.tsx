// Every recent visit in either direction, newest first.

import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import Section from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useStore } from '../../hooks/useStore';

export default function VisitLog() {
  const { t } = useTranslation();
  const format = useFormat();
  const events = useStore(state => Object.values(state.nearbyEvents).reverse());
  const cats = useStore(state => state.cats);

  return (
    <Section title={t('nearby.log')}>
      <RowList>
        {events.map(({ id, direction, catId, peerNick, at }) => (
          <Row
            key={id}
            icon={direction === 'sent' ? 'paw' : 'door-closed'}
            title={t(`nearby.${direction}`, {
              cat: cats[catId]?.name ?? t('nearby.someCat'),
              peer: peerNick,
            })}
            subtitle={format.dateTime(at)}
          />
        ))}
        {events.length === 0 && (
          <Row
            icon="book-open"
            title={t('nearby.noVisits')}
            subtitle={t('nearby.noVisitsBody')}
          />
        )}
      </RowList>
    </Section>
  );
}
