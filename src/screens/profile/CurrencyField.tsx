import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SelectField } from '../../components/form/SelectField';
import { useFormField } from '../../components/form/useFormField';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { getCurrency } from '../../domain/currencies';
import { CurrencyList } from './CurrencyList';

export function CurrencyField(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useFormField<string>('currency');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { code, name, symbol } = getCurrency(value);

  return (
    <>
      <SelectField
        label={t('profile.currency.label')}
        valueText={`${name} · ${code}`}
        prefix={symbol !== code && <AppText weight="bold">{symbol}</AppText>}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={t('profile.currency.label')}
          isFullHeight
          onClose={() => setIsSheetOpen(false)}>
          <CurrencyList
            selectedCode={code}
            onSelect={selectedCode => {
              setIsSheetOpen(false);
              onChange(selectedCode);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
