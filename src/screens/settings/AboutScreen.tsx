import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Row } from '../../components/list/Row';
import { RowGroup } from '../../components/list/RowGroup';
import { spacing } from '../../styles/metrics';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<BackHeader title={t('settings.about.title')} />}>
      <View style={styles.identity}>
        <AppMark size={72} />
        <AppText variant="title" style={styles.name}>
          {t('shared.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('settings.about.tagline')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.about.version', { version })}
        </AppText>
      </View>
      <RowGroup title={t('settings.about.privacy')}>
        <Row
          icon="mobile-screen"
          title={t('settings.about.phoneTitle')}
          subtitle={t('settings.about.phoneText')}
        />
        <Row
          icon="cloud"
          title={t('settings.about.serverTitle')}
          subtitle={t('settings.about.serverText')}
        />
        <Row
          icon="bug"
          title={t('settings.about.crashTitle')}
          subtitle={t('settings.about.crashText')}
        />
      </RowGroup>
      <RowGroup
        title={t('settings.about.purpose')}
        footnote={t('settings.about.credits')}>
        <Row
          icon="scale-balanced"
          title={t('settings.about.purposeTitle')}
          subtitle={t('settings.about.purposeText')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  name: { marginTop: spacing.sm },
});
