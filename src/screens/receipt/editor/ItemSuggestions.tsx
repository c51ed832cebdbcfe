import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { formatAmountInput } from '../../../domain/amountInput';
import type { ItemFormValues } from '../../../domain/receipt/itemForm';
import type { ItemSuggestion } from '../../../domain/receipt/suggestions';
import { useMoney } from '../../../hooks/locale/useMoney';
import { spacing } from '../../../styles/metrics';

interface ItemSuggestionsProps {
  suggestions: ItemSuggestion[];
  values: ItemFormValues;
  onChange(values: ItemFormValues): void;
}

/** Earlier items. A press fills in the description and its last price. */
export function ItemSuggestions({
  suggestions,
  values,
  onChange,
}: ItemSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, amountFormat } = useMoney();
  const isKnownItem = suggestions.some(
    ({ text }) => text === values.description,
  );
  if (suggestions.length === 0 || (isKnownItem && values.priceText !== '')) {
    return null;
  }

  function renderChip({ text, unitPriceMinor }: ItemSuggestion): ReactNode {
    const unitPrice = formatMoney(unitPriceMinor);
    const priceText = formatAmountInput(unitPriceMinor, amountFormat);
    return (
      <Chip
        key={text}
        label={text}
        accessibilityLabel={t('receipt.item.suggestion', {
          description: text,
          unitPrice,
        })}
        tone="muted"
        onPress={() => onChange({ ...values, description: text, priceText })}>
        <AppText variant="label" color="textSecondary">
          {unitPrice}
        </AppText>
      </Chip>
    );
  }

  return <ChipRow inset={spacing.lg}>{suggestions.map(renderChip)}</ChipRow>;
}
