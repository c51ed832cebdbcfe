import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { minHeight, spacing } from '../../styles/metrics';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Short text at the end of the row. It moves below a long title. */
  value?: string;
  isDestructive?: boolean;
  /** Shown at the end of the row, after `value`. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon,
  value,
  isDestructive = false,
  children,
}: RowProps): ReactNode {
  const color = isDestructive ? 'dangerText' : 'textPrimary';
  return (
    <View style={styles.row}>
      {icon && (
        <IconBadge
          icon={icon}
          shape="square"
          color={color}
          backgroundColor={isDestructive ? 'dangerBackground' : 'surfaceMuted'}
        />
      )}
      <View style={styles.text}>
        <View style={styles.titles}>
          <AppText weight="medium" color={color}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText
            variant="label"
            weight="regular"
            color="textSecondary"
            style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: minHeight.row,
    paddingVertical: 10,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
