import { type Receipt, tones, type Voucher } from '@recycling/contract';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeRow } from '@/components/codes/CodeRow';
import { IconSquare } from '@/components/IconSquare';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApiInfiniteQuery } from '@/hooks/useApiQuery';
import { useIsWatched } from '@/hooks/useCodes';
import { useServerClock } from '@/hooks/useServerClock';
import { useStreak } from '@/hooks/useStreak';
import { formatMoment } from '@/locales/formats';
import { type Code, totalPoints } from '@/rules/codes';
import { markAsSeen } from '@/services/codes';
import { vouchersQuery } from '@/services/rewards';

const voucherWarningMs = 3 * 24 * 3_600_000;

function ReceiptRow({ receipt, onPress }: { receipt: Receipt; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = receipt.takenBack ? t('receipt.takenBack') : t('common.pointsGained', { count: totalPoints(receipt) });
  const where = t('receipt.summary', { category: t(`categories.${receipt.category}.name`), bin: receipt.binName });
  const hint = receipt.streakBonus > 0 ? `${where}\n${t('receipt.withBonus', { bonus: receipt.streakBonus })}` : where;
  useAnnouncement(`${title}. ${hint}`);
  return (
    <View role="alert">
      <Row
        isCard
        title={title}
        titleColor={tones.good.ink}
        hint={hint}
        leading={<IconSquare icon="checkmark-circle" tone={tones.good} />}
        onPress={onPress}
      />
    </View>
  );
}

/** The usable voucher that runs out first, if that is soon. */
function useExpiringVoucher(): Voucher | undefined {
  const vouchers = useApiInfiniteQuery(vouchersQuery).data ?? [];
  const id = useServerClock((now) => {
    const msLeft = ({ expiresAt }: Voucher): number => Date.parse(expiresAt) - now;
    return vouchers
      .filter((voucher) => voucher.status === 'issued' && msLeft(voucher) >= 0 && msLeft(voucher) < voucherWarningMs)
      .sort((a, b) => msLeft(a) - msLeft(b))[0]?.id;
  });
  return vouchers.find((voucher) => voucher.id === id);
}

interface Props {
  codes: Code[];
  onOpenCode: (codeId: string) => void;
  onOpenVoucher: (voucher: Voucher) => void;
}

/** What has happened since the user last looked, and what is about to run out. */
export function HomeNews({ codes, onOpenCode, onOpenVoucher }: Props): ReactElement {
  const { t } = useTranslation();
  const { state } = useStreak();
  const voucher = useExpiringVoucher();
  const isWatched = useIsWatched();
  const news = isWatched ? codes.filter(({ isNews }) => isNews).reverse() : [];

  // News counts as seen once Home is left.
  const shownIds = useRef<string[]>([]);
  useEffect(() => {
    if (isWatched) shownIds.current = news.map(({ id }) => id);
    else markAsSeen(shownIds.current.splice(0));
  });

  return (
    <>
      {news.map((code) =>
        code.receipt ? (
          <ReceiptRow key={code.id} receipt={code.receipt} onPress={() => onOpenCode(code.id)} />
        ) : (
          <CodeRow key={code.id} code={code} onOpen={onOpenCode} />
        ),
      )}
      {state === 'due' && <Notice tone="neutral" icon="flame-outline" text={t('home.keepStreak')} />}
      {state === 'lastDay' && <Notice tone="warning" icon="flame" text={t('home.keepStreakToday')} />}
      {voucher && (
        <Row
          isCard
          title={t('home.voucherExpires', { title: voucher.title })}
          hint={t('codes.validUntil', { moment: formatMoment(voucher.expiresAt) })}
          leading={<IconSquare icon="gift" tone={tones.warning} />}
          onPress={() => onOpenVoucher(voucher)}
        />
      )}
    </>
  );
}
