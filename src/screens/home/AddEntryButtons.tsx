import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ENTRY_TYPES } from '../../domain/entry';

export function AddEntryButtons(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {ENTRY_TYPES.map(type => (
        <Button
          key={type}
          variant={type === 'in' ? 'primary' : 'secondary'}
          label={t(`home.addEntry.${type}`)}
          onPress={() => navigation.navigate('AddEntry', { type })}
        />
      ))}
    </ButtonRow>
  );
}
