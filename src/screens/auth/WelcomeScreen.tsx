import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Ribbon } from '../../components/Ribbon';
import { Wordmark } from '../../components/Wordmark';
import { useSignOutNotice } from '../../hooks/session/useSignOutNotice';
import type { StackScreenProps } from '../../navigation/routes';
import { BAR_MAX_FONT_SCALE, spacing } from '../../styles/metrics';
import { SampleCards } from './SampleCards';
import { SignOutBanner } from './SignOutBanner';

export function WelcomeScreen({
  navigation,
}: StackScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const notice = useSignOutNotice();
  const email = notice?.email;
  // A new account would not open this user's existing journal.
  const isSignInPrimary = email !== undefined;

  return (
    <ScrollScreen
      backgroundColor="surface"
      header={<Ribbon variant="strong" />}
      contentStyle={styles.content}
      actions={
        <>
          <Button
            variant={isSignInPrimary ? 'secondary' : 'primary'}
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
          <Button
            variant={isSignInPrimary ? 'primary' : 'secondary'}
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn', { email })}
          />
        </>
      }>
      <Wordmark />
      {notice && <SignOutBanner notice={notice} />}
      <SampleCards />
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="largeTitle"
          align="center"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}>
          {t('auth.welcome.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('auth.welcome.message')}
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.gutter },
  text: { gap: spacing.sm },
  title: { alignSelf: 'center', maxWidth: 300 },
});
