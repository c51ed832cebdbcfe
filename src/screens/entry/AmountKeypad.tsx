import { type ReactNode, useRef } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { EntryFormValues } from '../../domain/entryForm';
import {
  applyKeypadKey,
  isNumberKey,
  KEYPAD_ROWS,
  type KeypadKey,
} from '../../domain/keypad';
import { useMoney } from '../../hooks/locale/useMoney';
import {
  BAR_MAX_FONT_SCALE,
  minHeight,
  radius,
  spacing,
} from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { useIsCompactWindow } from './useIsCompactWindow';

const FUNCTION_KEY_ICONS = {
  backspace: 'delete-left',
  multiply: 'xmark',
  add: 'plus',
  equals: 'equals',
} as const;

export function AmountKeypad(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { amountFormat } = useMoney();
  const form = useForm<EntryFormValues>();
  const isCompact = useIsCompactWindow();
  const keyStyle = [styles.key, isCompact && styles.compactKey];
  const typedTextRef = useRef('');

  function pressKey(key: KeypadKey): void {
    const { amountText } = form.getState().values;
    const startsNewAmount =
      isNumberKey(key) && amountText !== typedTextRef.current;
    const nextText = applyKeypadKey(
      startsNewAmount ? '' : amountText,
      key,
      amountFormat,
    );
    typedTextRef.current = key === 'equals' ? '' : nextText;
    form.change('amountText', nextText);
  }

  function renderKey(key: KeypadKey): ReactNode {
    if (isNumberKey(key)) {
      const isDecimal = key === 'decimal';
      return (
        <AppPressable
          key={key}
          aria-label={isDecimal ? t('entry.keys.decimal') : key}
          hitSlop={2}
          onPress={() => pressKey(key)}
          style={keyStyle}>
          <AppText
            variant="heading"
            weight="semiBold"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            style={styles.digit}>
            {isDecimal ? amountFormat.decimalSeparator : key}
          </AppText>
        </AppPressable>
      );
    }
    return (
      <AppPressable
        key={key}
        aria-label={t(`entry.keys.${key}`)}
        hitSlop={2}
        onPress={() => pressKey(key)}
        style={[keyStyle, styles.functionKey]}>
        <Icon name={FUNCTION_KEY_ICONS[key]} size={18} />
      </AppPressable>
    );
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactGap]}>
      {KEYPAD_ROWS.map(row => (
        <View key={row[0]} style={[styles.row, isCompact && styles.compactGap]}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { gap: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  compactGap: { gap: spacing.xs, paddingTop: 0 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: minHeight.field,
    borderRadius: radius.field,
    backgroundColor: colors.background,
  },
  compactKey: { height: 40 },
  functionKey: { backgroundColor: colors.infoBackground },
  digit: { fontSize: 22 },
}));
