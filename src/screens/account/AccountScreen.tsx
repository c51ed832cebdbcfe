import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientIcon } from '../../components/GradientIcon';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { LinkRow } from '../../components/list/LinkRow';
import { RowGroup } from '../../components/list/RowGroup';
import { toLocalDate } from '../../domain/localDate';
import { useLocale } from '../../hooks/locale/useLocale';
import { useSession } from '../../hooks/session/useSession';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/metrics';

export function AccountScreen({
  navigation,
}: StackScreenProps<'Account'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<BackHeader title={t('account.title')} />}
      contentStyle={styles.content}>
      <UserCard />
      <RowGroup
        title={t('account.signInSection')}
        footnote={t('account.storageNote')}>
        <LinkRow
          icon="envelope"
          title={t('account.changeEmail.title')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <LinkRow
          icon="key"
          title={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          isDestructive
          icon="trash"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

function UserCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { user } = useSession();
  const creationDate = toLocalDate(new Date(user.createdAt));
  return (
    <Card style={styles.card}>
      <GradientIcon icon="user" size={64} />
      <View style={styles.cardText}>
        <AppText variant="bodyStrong" align="center">
          {user.email}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('account.memberSince', {
            month: formatDate(creationDate, 'longMonthYear'),
          })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  cardText: { alignSelf: 'stretch', gap: spacing.xs },
});
