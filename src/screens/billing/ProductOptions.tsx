import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { CheckIndicator } from '../../components/CheckIndicator';
import { LoadingView } from '../../components/LoadingView';
import { Shimmer } from '../../components/Shimmer';
import { Tag } from '../../components/Tag';
import { calculateSavingPercent } from '../../domain/billing/pricing';
import type { Product, ProductId } from '../../services/billing';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/ThemeContext';
import { usePriceFormat } from './usePriceFormat';

const OPTION_HEIGHT = 72;
const MIN_DESCRIPTION_WIDTH = 132;

interface ProductOptionsProps {
  products: Product[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect(id: ProductId): void;
}

export function ProductOptions({
  products,
  ...optionProps
}: ProductOptionsProps): ReactNode {
  const styles = useStyles();
  const yearly = products.find(({ id }) => id === 'yearly');
  const monthly = products.find(({ id }) => id === 'monthly');
  return (
    <View role="radiogroup" style={styles.options}>
      {yearly && (
        <ProductOption
          {...optionProps}
          product={yearly}
          savingPercent={
            monthly &&
            calculateSavingPercent(monthly.priceMinor, yearly.priceMinor)
          }
        />
      )}
      {monthly && <ProductOption {...optionProps} product={monthly} />}
    </View>
  );
}

export function ProductOptionsShimmer(): ReactNode {
  const styles = useStyles();
  return (
    <LoadingView style={styles.options}>
      <Shimmer height={OPTION_HEIGHT} borderRadius={radius.card} />
      <Shimmer height={OPTION_HEIGHT} borderRadius={radius.card} />
    </LoadingView>
  );
}

interface ProductOptionProps extends Omit<ProductOptionsProps, 'products'> {
  product: Product;
  savingPercent?: number;
}

function ProductOption({
  product,
  savingPercent = 0,
  selectedId,
  isDisabled,
  onSelect,
}: ProductOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const formatPrices = usePriceFormat();
  const { price, pricePerMonth } = formatPrices(product);
  const isSelected = product.id === selectedId;

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(product.id)}
      style={[styles.option, isSelected && styles.selected]}>
      <CheckIndicator isChecked={isSelected} />
      <View style={[styles.wrappingRow, styles.text]}>
        <View
          style={[
            styles.description,
            { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale },
          ]}>
          <View style={styles.wrappingRow}>
            <AppText variant="bodyStrong">
              {t(`billing.products.${product.id}.name`)}
            </AppText>
            {savingPercent > 0 && (
              <Tag
                label={t('billing.paywall.saving', { percent: savingPercent })}
                color="onFill"
                backgroundColor="highlightFill"
              />
            )}
          </View>
          <AppText variant="caption" color="textSecondary">
            {t(`billing.products.${product.id}.detail`, { pricePerMonth })}
          </AppText>
        </View>
        <AppText variant="bodyStrong">{price}</AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { gap: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: OPTION_HEIGHT,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { flex: 1, columnGap: spacing.xs },
  description: { flexGrow: 1, maxWidth: '100%' },
}));
