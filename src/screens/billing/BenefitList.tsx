import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import { spacing } from '../../styles/metrics';

const BENEFITS = [
  { name: 'receipts', icon: 'infinity' },
  { name: 'noAppMark', icon: 'wand-magic-sparkles' },
  { name: 'statements', icon: 'file-lines' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} role="listitem" style={styles.item}>
          <IconBadge
            icon={icon}
            color="moneyInText"
            backgroundColor="moneyInBackground"
          />
          <AppText weight="medium" style={styles.label}>
            {t(`billing.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
