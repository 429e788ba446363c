import { tones } from '@recycling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { useNotificationSetting } from '@/hooks/useNotifications';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { TabProps } from '@/navigation/routes';
import { accountQuery } from '@/services/accounts';

import { AccountSettings } from './AccountSettings';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const read = useApiQuery(accountQuery);
  const account = read.data;
  const notifications = useNotificationSetting();
  if (!account?.household) return null;

  return (
    <Screen title={t('settings.title')} reads={[read]}>
      <RowGroup>
        <Row
          title={t('household.title')}
          hint={account.household.name}
          leading={<IconSquare icon="people" tone={tones.good} />}
          onPress={() => navigation.navigate('Household')}
        />
        <SwitchRow
          title={t('settings.notifications')}
          hint={t(notifications.isBlocked ? 'settings.notificationsBlocked' : 'settings.notificationsHint')}
          leading={<IconSquare icon="notifications" tone={tones.warning} />}
          isOn={notifications.isOn}
          onChange={notifications.set}
        />
      </RowGroup>
      <AccountSettings account={account} />
    </Screen>
  );
}
