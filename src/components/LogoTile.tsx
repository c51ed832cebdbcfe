import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { createThemedStyles } from '../styles/ThemeContext';
import { LIGHT_THEME } from '../styles/themes';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface LogoTileProps {
  uri: string | null;
  size: number;
  fallbackIcon: IconName;
}

export function LogoTile({
  uri,
  size,
  fallbackIcon,
}: LogoTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (uri === null) {
    return (
      <IconBadge
        icon={fallbackIcon}
        size={size}
        shape="square"
        backgroundColor="infoBackground"
      />
    );
  }
  return (
    <Image
      aria-label={t('profile.logo.image')}
      source={{ uri }}
      resizeMode="contain"
      style={[
        styles.image,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    />
  );
}

// Logos are designed for a white background, so the dark theme keeps it.
const useStyles = createThemedStyles(({ colors }) => ({
  image: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: LIGHT_THEME.colors.surface,
  },
}));
