import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ENTRY_TYPE_STYLES } from '../../components/entryTypeStyles';
import { useFormField } from '../../components/form/useFormField';
import { Icon } from '../../components/Icon';
import { ENTRY_TYPES, type EntryType } from '../../domain/entry';
import { BAR_MAX_FONT_SCALE, radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';

export function TypeToggle(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useFormField<EntryType>('type');

  return (
    <View role="radiogroup" aria-label={t('entry.type')} style={styles.track}>
      {ENTRY_TYPES.map(type => {
        const { icon } = ENTRY_TYPE_STYLES[type].badge;
        const isSelected = type === value;
        const color = isSelected ? 'onFill' : 'textSecondary';
        const label = t(`shared.entryTypes.${type}`);
        return (
          <AppPressable
            key={type}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(type)}
            style={[styles.option, isSelected && styles[type]]}>
            <Icon name={icon} size={13} color={color} />
            <AppText
              variant="bodyStrong"
              color={color}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.field + 2,
    backgroundColor: colors.surfaceMuted,
  },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 42,
    borderRadius: radius.field,
  },
  in: { backgroundColor: colors.moneyInFill },
  out: { backgroundColor: colors.moneyOutFill },
}));
