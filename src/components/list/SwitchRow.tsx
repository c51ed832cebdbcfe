import type { ReactNode } from 'react';
import { AppPressable } from '../AppPressable';
import { SwitchIndicator } from '../SwitchIndicator';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  return (
    <AppPressable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}>
      <Row {...rowProps}>
        <SwitchIndicator isOn={isOn} />
      </Row>
    </AppPressable>
  );
}
