import type { ReactNode } from 'react';
import { minHeight } from '../styles/metrics';
import type { ColorName } from '../styles/themes';
import { AppPressable, type PressHandler } from './AppPressable';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: PressHandler;
  size?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconButton({
  label,
  onPress,
  size = 40,
  ...badgeProps
}: IconButtonProps): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      hitSlop={Math.max(0, (minHeight.touchTarget - size) / 2)}
      onPress={onPress}>
      <IconBadge {...badgeProps} size={size} />
    </AppPressable>
  );
}
