import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ENTRY_TYPE_STYLES } from '../../components/entryTypeStyles';
import { SectionLabel } from '../../components/list/SectionLabel';
import type { RecentTitle } from '../../domain/entry';
import { useMoney } from '../../hooks/locale/useMoney';
import { SINGLE_LINE_MAX_FONT_SCALE, spacing } from '../../styles/metrics';

interface LogAgainChipsProps {
  recentTitles: readonly RecentTitle[];
}

export function LogAgainChips({ recentTitles }: LogAgainChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatEntryAmount } = useMoney();
  const navigation = useNavigation();

  function renderChip(recentTitle: RecentTitle): ReactNode {
    const { type, title } = recentTitle;
    const amount = formatEntryAmount(recentTitle);
    return (
      <Chip
        key={`${type}:${title}`}
        label={title}
        accessibilityLabel={t('home.logAgain.chipLabel', { amount, title })}
        leadingIcon="rotate-right"
        onPress={() => navigation.navigate('AddEntry', recentTitle)}>
        <AppText
          variant="label"
          weight="semiBold"
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          color={ENTRY_TYPE_STYLES[type].amountColor}>
          {amount}
        </AppText>
      </Chip>
    );
  }

  if (recentTitles.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionLabel>{t('home.logAgain.title')}</SectionLabel>
      <ChipRow>{recentTitles.map(renderChip)}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
