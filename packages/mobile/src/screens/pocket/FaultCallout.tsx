// One reason why an alarm might not ring, with the button that puts it right.

import type { PocketCheck } from '@pawchime/shared/pocket/checks';
import { useTranslation } from 'react-i18next';
import Callout from '../../components/Callout';
import type { IconName } from '../../components/Icon';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';

const ICONS: Record<PocketCheck, IconName> = {
  steps: 'warning-diamond',
  notifications: 'bell-off',
  location: 'map-pin',
  running: 'lock',
  sound: 'volume-x',
  volume: 'volume-x',
  battery: 'battery-low',
  focus: 'moon',
};

export default function FaultCallout({ check }: { check: PocketCheck }) {
  const { t } = useTranslation();
  const handleFix = useAction(useServices().pocket.readiness.fix);
  return (
    <Callout
      isProblem
      icon={ICONS[check]}
      text={t(`pocket.${check}Fault`)}
      action={{
        label: t(`pocket.${check}Fix`),
        onPress: () => handleFix(check),
      }}
    />
  );
}
