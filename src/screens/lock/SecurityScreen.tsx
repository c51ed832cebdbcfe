import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BackHeader } from '../../components/layout/BackHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Row } from '../../components/list/Row';
import { RowGroup } from '../../components/list/RowGroup';
import { SwitchRow } from '../../components/list/SwitchRow';
import { StateMessage } from '../../components/StateMessage';
import { useAppLockSwitch } from '../../hooks/lock/useAppLockSwitch';

const DETAILS = [
  { name: 'timing', icon: 'clock' },
  { name: 'privacy', icon: 'eye-slash' },
  { name: 'recovery', icon: 'key' },
] as const;

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const { isOn, errorReason, changeSwitch } = useAppLockSwitch();
  return (
    <ScrollScreen header={<BackHeader title={t('lock.title')} />}>
      <StateMessage
        icon={isOn ? 'lock' : 'lock-open'}
        title={t('lock.setting.heading')}
        message={t('lock.setting.message')}>
        <RowGroup>
          <SwitchRow
            icon="fingerprint"
            title={t('lock.setting.title')}
            subtitle={t('lock.setting.subtitle')}
            isOn={isOn}
            onChange={changeSwitch}
          />
        </RowGroup>
        {errorReason && (
          <Banner tone="warning" message={t(`lock.setting.${errorReason}`)} />
        )}
      </StateMessage>
      <RowGroup title={t('lock.details.title')}>
        {DETAILS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`lock.details.${name}.title`)}
            subtitle={t(`lock.details.${name}.text`)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
