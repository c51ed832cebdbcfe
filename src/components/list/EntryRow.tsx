import type { ReactNode } from 'react';
import {
  type AccessibilityActionEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { Entry } from '../../domain/entry';
import { useMoney } from '../../hooks/locale/useMoney';
import { spacing } from '../../styles/metrics';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { CheckIndicator } from '../CheckIndicator';
import { ENTRY_TYPE_STYLES } from '../entryTypeStyles';
import { FittedText } from '../FittedText';

/** The gutters, padding, avatar and button, whose widths do not scale. */
const FIXED_WIDTH = 176;
const MIN_TITLE_WIDTH = 80;
const MIN_AMOUNT_WIDTH = 76;
const AMOUNT_CHARACTER_WIDTH = 9;

interface RowAction {
  name: string;
  label?: string;
  onActivate(): void;
}

interface EntryRowProps {
  entry: Entry;
  /** May be empty. */
  subtitle: string;
  /** If defined, the row is a checkbox. */
  isChecked?: boolean;
  /** Shown before the amount. */
  button?: ReactNode;
  /** Screen-reader equivalents of the row's gestures. */
  accessibilityActions?: RowAction[];
  onPress(): void;
}

/**
 * The whole row takes presses, but only its leading part is the accessible
 * element: a screen reader cannot reach a button inside another one.
 */
export function EntryRow({
  entry,
  subtitle,
  isChecked,
  button,
  accessibilityActions = [],
  onPress,
}: EntryRowProps): ReactNode {
  const { formatEntryAmount } = useMoney();
  const amount = formatEntryAmount(entry);
  const amountColor = ENTRY_TYPE_STYLES[entry.type].amountColor;
  const isAmountInline = useIsAmountInline(amount);
  const actions: RowAction[] = [
    { name: 'activate', onActivate: onPress },
    ...accessibilityActions,
  ];

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find(({ name }) => name === nativeEvent.actionName)?.onActivate();
  }

  return (
    <AppPressable
      accessible={false}
      role="none"
      tabIndex={-1}
      onPress={onPress}
      style={styles.row}>
      <View
        accessible
        role={isChecked === undefined ? 'button' : 'checkbox'}
        tabIndex={0}
        aria-checked={isChecked}
        // Android ignores an empty state, and would keep the last `checked`.
        aria-disabled={false}
        aria-label={[entry.title, amount, subtitle].filter(Boolean).join(', ')}
        accessibilityActions={actions.map(({ name, label }) => ({
          name,
          label,
        }))}
        onAccessibilityAction={handleAction}
        style={styles.leading}>
        {isChecked === undefined ? (
          <Avatar title={entry.title} />
        ) : (
          <CheckIndicator isChecked={isChecked} size={40} />
        )}
        <View style={styles.text}>
          <AppText weight="medium" numberOfLines={2}>
            {entry.title}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
          {!isAmountInline && (
            <FittedText variant="bodyStrong" color={amountColor}>
              {amount}
            </FittedText>
          )}
        </View>
      </View>
      {button}
      {isAmountInline && (
        <AppText
          aria-hidden
          variant="bodyStrong"
          color={amountColor}
          align="right"
          style={styles.amount}>
          {amount}
        </AppText>
      )}
    </AppPressable>
  );
}

/** Returns false if `amount` would leave too little width for the title. */
function useIsAmountInline(amount: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  const amountWidth = Math.max(
    MIN_AMOUNT_WIDTH,
    amount.length * AMOUNT_CHARACTER_WIDTH,
  );
  return FIXED_WIDTH + (MIN_TITLE_WIDTH + amountWidth) * fontScale <= width;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  leading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  text: { flex: 1 },
  amount: { minWidth: MIN_AMOUNT_WIDTH },
});
