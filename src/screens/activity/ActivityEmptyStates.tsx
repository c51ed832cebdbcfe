import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';

export function NoEntries(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="list-ul"
      title={t('activity.empty.title')}
      message={t('activity.empty.message')}>
      <Button
        icon="plus"
        label={t('activity.empty.action')}
        onPress={() => navigation.navigate('AddEntry')}
      />
    </StateMessage>
  );
}

export function NoResults({
  onClearFilter,
}: {
  onClearFilter(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="magnifying-glass"
      title={t('activity.noResults.title')}
      message={t('activity.noResults.message')}>
      <Button
        variant="secondary"
        label={t('activity.noResults.action')}
        onPress={onClearFilter}
      />
    </StateMessage>
  );
}
