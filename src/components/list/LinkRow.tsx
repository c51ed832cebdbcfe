import type { ReactNode } from 'react';
import { AppPressable, type PressHandler } from '../AppPressable';
import { Icon } from '../Icon';
import { Row, type RowProps } from './Row';

interface LinkRowProps extends RowProps {
  onPress: PressHandler;
}

/** A row that opens a screen, a sheet or a dialog. */
export function LinkRow({
  onPress,
  children,
  ...rowProps
}: LinkRowProps): ReactNode {
  return (
    <AppPressable onPress={onPress}>
      <Row {...rowProps}>
        {children}
        <Icon name="chevron-right" size={13} color="textSecondary" />
      </Row>
    </AppPressable>
  );
}
