import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { FittedText } from '../../components/FittedText';
import { FieldMessage } from '../../components/form/FieldMessage';
import { useFormField } from '../../components/form/useFormField';
import { describeAmountText } from '../../domain/amountDisplay';
import { useLocale } from '../../hooks/locale/useLocale';
import { useMoney } from '../../hooks/locale/useMoney';
import { spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { textVariants } from '../../styles/typography';

interface AmountFieldProps {
  autoFocus: boolean;
  /** True while the keypad is open. */
  isActive: boolean;
  onFocus(): void;
}

/**
 * Shows the formatted amount under an invisible text input, which takes paste,
 * a hardware keyboard and screen readers.
 */
export function AmountField({
  autoFocus,
  isActive,
  onFocus,
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCount } = useLocale();
  const { amountFormat, formatMoney } = useMoney();
  const {
    value,
    error: submitError,
    onChange,
  } = useFormField<string>('amountText');
  const display = describeAmountText(value, {
    isBeingTyped: isActive,
    amountFormat,
    formatMoney,
    formatCount,
  });
  const error =
    submitError ?? (display.error && t(`shared.amountErrors.${display.error}`));

  function handleFocus(): void {
    // Android leaves the previous field's keyboard open over the keypad.
    if (Platform.OS === 'android') {
      void KeyboardController.dismiss({ keepFocus: true });
    }
    onFocus();
  }

  return (
    <View style={styles.container}>
      <FittedText
        variant="amountInput"
        align="center"
        color={value === '' ? 'controlOutline' : 'textPrimary'}
        // Only `View` maps `aria-live` to this property.
        accessibilityLiveRegion="polite">
        {display.amount}
      </FittedText>
      <View style={styles.details}>
        {display.expression !== undefined && (
          <AppText variant="caption" color="textSecondary" align="center">
            {display.expression}
          </AppText>
        )}
        {error !== undefined && <FieldMessage message={error} />}
      </View>
      <TextInput
        aria-label={t('entry.amount')}
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        caretHidden
        selectTextOnFocus
        showSoftInputOnFocus={false}
        value={value}
        onChangeText={onChange}
        onFocus={handleFocus}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingTop: spacing.sm },
  details: { alignItems: 'center', minHeight: textVariants.label.lineHeight },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
    fontSize: 1,
    color: colors.transparent,
  },
}));
