import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { FormTextField } from '../../components/form/FormTextField';
import type { LogoSelector } from '../../hooks/profile/useLogoSelection';
import { spacing } from '../../styles/metrics';
import { CurrencyField } from './CurrencyField';
import { LogoField } from './LogoField';

export function ProfileFields({
  logoSelector,
}: {
  logoSelector: LogoSelector;
}): ReactNode {
  const { t } = useTranslation();
  const contactLineRef = useRef<TextInput>(null);
  const addressRef = useRef<TextInput>(null);

  return (
    <View style={styles.fields}>
      <LogoField selector={logoSelector} />
      <FormTextField
        name="name"
        label={t('profile.name')}
        placeholder={t('profile.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => contactLineRef.current?.focus()}
      />
      <CurrencyField />
      <FormTextField
        ref={contactLineRef}
        name="contactLine"
        label={t('profile.contactLine')}
        isOptional
        placeholder={t('profile.contactLinePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressRef.current?.focus()}
      />
      <FormTextField
        ref={addressRef}
        name="addressText"
        label={t('profile.address')}
        isOptional
        placeholder={t('profile.addressPlaceholder')}
        autoCapitalize="words"
        autoComplete="street-address"
        enterKeyHint="done"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
