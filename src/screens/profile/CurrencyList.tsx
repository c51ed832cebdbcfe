import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchField } from '../../components/form/SearchField';
import { Divider } from '../../components/list/Divider';
import { OptionRow } from '../../components/list/OptionRow';
import { NO_SCROLL_ANCHORING } from '../../components/list/scrollAnchoring';
import { StateMessage } from '../../components/StateMessage';
import {
  getCurrency,
  listCurrencies,
  searchCurrencies,
} from '../../domain/currencies';
import { spacing } from '../../styles/metrics';

interface CurrencyListProps {
  selectedCode: string;
  onSelect(code: string): void;
}

/** Every currency under a search field, with the selected one first. */
export function CurrencyList({
  selectedCode,
  onSelect,
}: CurrencyListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const currencies = useMemo(
    () => [
      getCurrency(selectedCode),
      ...listCurrencies().filter(({ code }) => code !== selectedCode),
    ],
    [selectedCode],
  );

  return (
    <View style={styles.container}>
      <SearchField
        label={t('profile.currency.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={searchCurrencies(currencies, query)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name, symbol } }) => (
          <OptionRow
            title={name}
            subtitle={symbol === code ? code : `${code} · ${symbol}`}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <StateMessage
            icon="magnifying-glass"
            title={t('profile.currency.noMatchTitle')}
            message={t('profile.currency.noMatchMessage')}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
