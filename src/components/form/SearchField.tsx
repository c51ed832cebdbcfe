import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SINGLE_LINE_MAX_FONT_SCALE } from '../../styles/metrics';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnifying-glass"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      maxLength={MAX_QUERY_LENGTH}
      value={value}
      onChangeText={onChangeText}
      accessory={
        value !== '' && (
          <IconButton
            icon="circle-xmark"
            label={t('shared.clearSearch')}
            color="textSecondary"
            backgroundColor="transparent"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
