import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SectionLabel } from '../../components/list/SectionLabel';
import { getSignedAmount, type RecentTitle } from '../../domain/entry';
import { useMoney } from '../../hooks/locale/useMoney';
import { spacing } from '../../styles/metrics';

interface LogAgainChipsProps {
  recentTitles: readonly RecentTitle[];
}

export function LogAgainChips({ recentTitles }: LogAgainChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const navigation = useNavigation();

  function renderChip(recentTitle: RecentTitle): ReactNode {
    const { type, title } = recentTitle;
    const amount = formatMoney(getSignedAmount(recentTitle), {
      showPlusSign: true,
    });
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
          color={type === 'in' ? 'moneyInText' : 'textPrimary'}>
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
