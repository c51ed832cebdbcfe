import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SaveButton } from '../../components/form/SaveButton';
import { SubmitErrorBanner } from '../../components/form/SubmitErrorBanner';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useBusinessProfile } from '../../hooks/profile/useBusinessProfile';
import { useLogoSelection } from '../../hooks/profile/useLogoSelection';
import { ProfileFields } from './ProfileFields';
import { ProfileForm } from './ProfileForm';

export function BusinessProfileScreen(): ReactNode {
  const { t } = useTranslation();
  // New initial values during the save would reset the form's submit state.
  const [profile] = useState(useBusinessProfile());
  const logoSelector = useLogoSelection(profile.logoId);

  return (
    <ProfileForm storedProfile={profile} logoSelector={logoSelector}>
      {() => (
        <ScrollScreen
          header={<BackHeader title={t('profile.title')} />}
          actions={
            <>
              <SubmitErrorBanner />
              <SaveButton
                hasOtherChanges={logoSelector.logoId !== profile.logoId}
              />
            </>
          }>
          <ProfileFields logoSelector={logoSelector} />
          <AppText variant="caption" color="textSecondary">
            {t('profile.issuedReceiptsNote')}
          </AppText>
        </ScrollScreen>
      )}
    </ProfileForm>
  );
}
