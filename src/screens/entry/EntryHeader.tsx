import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TitleHeader } from '../../components/layout/TitleHeader';

export function EntryHeader({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TitleHeader title={title}>
      <IconButton
        icon="xmark"
        label={t('shared.close')}
        onPress={navigation.goBack}
      />
    </TitleHeader>
  );
}
