import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SubmitErrorBanner } from '../../components/form/SubmitErrorBanner';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useLogoSelection } from '../../hooks/profile/useLogoSelection';
import { useSession } from '../../hooks/session/useSession';
import { useSignOut } from '../../hooks/session/useSignOut';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/metrics';
import { ProfileFields } from './ProfileFields';
import { ProfileForm } from './ProfileForm';

export function SetupScreen({
  navigation,
}: StackScreenProps<'Setup'>): ReactNode {
  const { t } = useTranslation();
  const { user, origin } = useSession();
  const signOut = useSignOut();
  const logoSelector = useLogoSelection(null);

  return (
    <ProfileForm storedProfile={null} logoSelector={logoSelector}>
      {({ form, submitting }) => (
        <ScrollScreen
          backgroundColor="surface"
          actions={
            <>
              <SubmitErrorBanner />
              <Button
                label={t('profile.setup.finish')}
                isBusy={submitting}
                onPress={form.submit}
              />
              <Button
                label={t('profile.setup.restore')}
                variant="text"
                onPress={() => navigation.navigate('Restore')}
              />
            </>
          }>
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {t('profile.setup.title')}
            </AppText>
            <AppText color="textSecondary">
              {t('profile.setup.subtitle')}
            </AppText>
          </View>
          {origin === 'signIn' && (
            <Banner tone="info" message={t('profile.setup.noJournal')} />
          )}
          <ProfileFields logoSelector={logoSelector} />
          <View style={styles.account}>
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.email}>
              {t('profile.setup.signedInAs', { email: user.email })}
            </AppText>
            <Button
              label={t('account.signOut.label')}
              variant="text"
              size="small"
              onPress={signOut}
            />
          </View>
        </ScrollScreen>
      )}
    </ProfileForm>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  account: { flexDirection: 'row', alignItems: 'center' },
  email: { flexShrink: 1 },
});
