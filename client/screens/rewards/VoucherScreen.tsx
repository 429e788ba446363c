import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { VoucherTicket } from '@/components/rewards/VoucherTicket';
import { Screen } from '@/components/Screen';
import { useApiInfiniteQuery } from '@/hooks/useApiQuery';
import type { StackProps } from '@/navigation/routes';
import { vouchersQuery } from '@/services/rewards';
import { linkToDesk } from '@/services/sharing';

export function VoucherScreen({ navigation, route }: StackProps<'Voucher'>): ReactElement {
  const { t } = useTranslation();
  const vouchers = useApiInfiniteQuery(vouchersQuery);
  const opened = route.params.voucher;
  // The list follows the hub: the partner may take the voucher, or its code may change, while it shows.
  const listed = vouchers.data?.find(({ id }) => id === opened.id);
  // A voucher that is no longer usable may be on a later page.
  const readOn = listed || vouchers.failure || vouchers.isLoadingMore ? undefined : vouchers.loadMore;
  useEffect(() => void readOn?.(), [readOn]);
  const voucher = listed ?? opened;
  return (
    <Screen title={t('vouchers.one')} onBack={navigation.goBack} reads={[vouchers]}>
      <VoucherTicket voucher={voucher} deskLink={linkToDesk(voucher.code)} />
    </Screen>
  );
}
