// A row that is ticked by a tap, alone or among others.

import Row, { type RowProps } from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import Tick from './Tick';

interface Props extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  role: 'radio' | 'checkbox';
  isOn: boolean;
  onPress(): void;
}

export default function TickRow({ role, isOn, onPress, ...row }: Props) {
  return (
    <Touchable
      role={role}
      label={[row.title, row.subtitle].filter(Boolean).join(', ')}
      aria-checked={isOn}
      onPress={() => onPress()}
    >
      <Row {...row} trailing={<Tick isOn={isOn} />} />
    </Touchable>
  );
}
