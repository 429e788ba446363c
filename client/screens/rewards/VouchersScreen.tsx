import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { VoucherRow } from '@/components/rewards/VoucherRow';
import { useApiInfiniteQuery } from '@/hooks/useApiQuery';
import type { StackProps } from '@/navigation/routes';
import { vouchersQuery } from '@/services/rewards';

export function VouchersScreen({ navigation }: StackProps<'Vouchers'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('vouchers.title')}
      onBack={navigation.goBack}
      read={useApiInfiniteQuery(vouchersQuery)}
      renderItem={(voucher) => (
        <VoucherRow voucher={voucher} onPress={() => navigation.navigate('Voucher', { voucher })} />
      )}
      empty={<EmptyState icon="ticket-outline" title={t('vouchers.none')} hint={t('vouchers.noneHint')} />}
    />
  );
}
