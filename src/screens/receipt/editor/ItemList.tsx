import { type ReactNode, useState } from 'react';
import { useForm } from 'react-final-form';
import { useFieldArray } from 'react-final-form-arrays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { FieldLabel } from '../../../components/form/FieldLabel';
import { GradientIcon } from '../../../components/GradientIcon';
import { RowGroup } from '../../../components/list/RowGroup';
import {
  BLANK_ITEM,
  isBlankItem,
  type ItemFormValues,
  parseItemForm,
} from '../../../domain/receipt/itemForm';
import { MAX_ITEM_COUNT } from '../../../domain/receipt/receipt';
import { useMoney } from '../../../hooks/locale/useMoney';
import { useItemSearch } from '../../../hooks/receipt/useSuggestions';
import { minHeight, spacing } from '../../../styles/metrics';
import { ItemFields } from './ItemFields';
import { ItemSummary } from './ItemSummary';

/** The form's items. A valid item collapses unless it is being edited. */
export function ItemList(): ReactNode {
  const { t } = useTranslation();
  const { amountFormat } = useMoney();
  const form = useForm();
  const searchItems = useItemSearch();
  const { fields, meta } = useFieldArray('items', {
    subscription: { value: true, submitFailed: true },
  });
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const items: ItemFormValues[] = fields.value;
  const isFull = items.length >= MAX_ITEM_COUNT;

  function addItem(): void {
    const blankIndex = items.findIndex(isBlankItem);
    if (blankIndex === -1) {
      fields.push(BLANK_ITEM);
    }
    setActiveIndex(blankIndex === -1 ? items.length : blankIndex);
  }

  function changeItem(index: number, values: ItemFormValues): void {
    // A field keeps its focus through `removeItem`, with no new focus event.
    setActiveIndex(index);
    form.change(`items[${index}]`, values);
  }

  function removeItem(index: number): void {
    fields.remove(index);
    setActiveIndex(null);
  }

  function renderItem(values: ItemFormValues, index: number): ReactNode {
    const { item, errors, totalMinor } = parseItemForm(values, amountFormat);
    const isActive = index === activeIndex;
    if (item && !isActive) {
      return (
        <ItemSummary
          key={index}
          item={item}
          onPress={() => setActiveIndex(index)}
        />
      );
    }
    return (
      <ItemFields
        key={index}
        itemNumber={index + 1}
        values={values}
        totalMinor={totalMinor}
        errors={meta.submitFailed && !isBlankItem(values) ? errors : undefined}
        suggestions={isActive ? searchItems(values.description) : []}
        onChange={newValues => changeItem(index, newValues)}
        onFocus={() => setActiveIndex(index)}
        onRemove={() => removeItem(index)}
      />
    );
  }

  return (
    <View style={styles.list}>
      <FieldLabel
        label={t('receipt.editor.items')}
        isOptional={items.length === 0}
      />
      <RowGroup
        footnote={
          isFull
            ? t('receipt.editor.itemLimit', { maxCount: MAX_ITEM_COUNT })
            : undefined
        }>
        {items.map(renderItem)}
        {!isFull && (
          <AppPressable
            aria-label={t('receipt.editor.addItem')}
            onPress={addItem}
            style={styles.addButton}>
            <GradientIcon icon="plus" size={28} />
            <AppText variant="bodyStrong">
              {t('receipt.editor.addItem')}
            </AppText>
          </AppPressable>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: minHeight.row,
  },
});
