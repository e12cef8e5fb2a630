import type { ReactElement } from 'react';
import { SwitchIndicator } from '../forms/SwitchIndicator';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'caption' | 'icon' | 'iconColor' | 'isDisabled' | 'style'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch whose whole row is the target, in a list group or alone. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      hasChevron={false}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onChange(!value)}
      {...rowProps}
    />
  );
}
