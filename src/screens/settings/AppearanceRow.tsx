import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/list/LinkRow';
import { OptionSheet } from '../../components/overlay/OptionSheet';
import {
  APPEARANCES,
  useAppearance,
} from '../../hooks/appearance/useAppearance';

const APPEARANCE_ICONS = {
  system: 'mobile-screen',
  light: 'sun',
  dark: 'moon',
} as const;

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const { appearance, selectAppearance } = useAppearance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkRow
        icon="circle-half-stroke"
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.appearance.title')}
          options={APPEARANCES.map(value => ({
            value,
            title: t(`settings.appearance.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          selectedValue={appearance}
          onSelect={value => {
            setIsSheetOpen(false);
            selectAppearance(value);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
