import type { ReactNode } from 'react';
import { AppPressable, type PressHandler } from '../AppPressable';
import { CheckIndicator } from '../CheckIndicator';
import { Row, type RowProps } from './Row';

interface OptionRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isSelected: boolean;
  onPress: PressHandler;
}

export function OptionRow({
  isSelected,
  onPress,
  ...rowProps
}: OptionRowProps): ReactNode {
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={onPress}>
      <Row {...rowProps}>
        <CheckIndicator isChecked={isSelected} />
      </Row>
    </AppPressable>
  );
}
