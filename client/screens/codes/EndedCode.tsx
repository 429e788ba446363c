import { limits, tones } from '@recycling/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RejectionNotice } from '@/components/codes/CodePrompt';
import { CodeRow } from '@/components/codes/CodeRow';
import { Outcome, Receipts } from '@/components/codes/Receipts';
import { Notice } from '@/components/Notice';
import { useContact } from '@/hooks/useContact';
import { useServerClock } from '@/hooks/useServerClock';
import { formatMoment, splitIntoGroups } from '@/locales/formats';
import { type Code, findRejection, mayStillCount } from '@/rules/codes';

import { ClearMarkButton } from './ClearMarkButton';

const looks = {
  waiting: { icon: 'time-outline', tone: tones.info },
  expired: { icon: 'hourglass-outline', tone: tones.warning },
  cancelled: { icon: 'close', tone: tones.neutral },
} as const;

function NoPoints({ code }: { code: Code }): ReactElement {
  const { t } = useTranslation();
  const withContact = useContact();
  const word = code.isWaiting ? 'waiting' : code.status === 'cancelled' ? 'cancelled' : 'expired';
  const mayBeLate = useServerClock((now) => word === 'expired' && mayStillCount(code, now));
  const digits = splitIntoGroups(code.token.slice(0, limits.referenceDigits)).join('\u00A0');
  return (
    <>
      <Outcome
        {...looks[word]}
        title={t(`codes.ended.${word}.title`)}
        hint={t(mayBeLate ? 'codes.ended.expired.lateHint' : `codes.ended.${word}.hint`, {
          moment: formatMoment(code.expiresAt),
        })}
        isNews
      />
      {code.isWaiting && <ClearMarkButton id={code.id} mark="bagIn" label={t('codes.bagIsNotIn')} />}
      <AppText variant="hint" centered>
        {withContact(t('codes.reference', { digits }))}
      </AppText>
    </>
  );
}

/** What stands in place of the QR once a code is Waiting or has ended. */
export const EndedCode = memo(function EndedCode({ code, isNews }: { code: Code; isNews: boolean }): ReactElement {
  const { t } = useTranslation();
  const { receipt } = code;
  const isCountedByCity = receipt !== undefined && code.status !== 'used';
  const rejection = isCountedByCity ? undefined : findRejection(code);
  return (
    <>
      {rejection && (rejection.result !== 'category_mismatch' || code.isWaiting) && (
        <RejectionNotice code={code} rejection={rejection} />
      )}
      {!receipt && <NoPoints code={code} />}
      {receipt?.takenBack && (
        <Outcome
          icon="arrow-undo"
          tone={tones.neutral}
          title={t('receipt.takenBackShort')}
          hint={t('receipt.takenBack')}
          isNews={isNews}
        />
      )}
      {receipt && !receipt.takenBack && (
        <Receipts
          receipts={[receipt]}
          hint={t(isCountedByCity ? 'receipt.counted' : 'receipt.thanks')}
          isNews={isNews}
        />
      )}
    </>
  );
});

/** The end of a visit with several bags. Only what bins have confirmed is added up. */
export function TripSummary({ codes, onOpen }: { codes: Code[]; onOpen: (codeId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const receipts = codes.flatMap(({ receipt }) => (receipt && !receipt.takenBack ? receipt : []));
  const waiting = codes.filter(({ isWaiting }) => isWaiting);
  const hint =
    receipts.length === codes.length
      ? t('trip.allConfirmed', { count: codes.length })
      : t('trip.confirmed', { confirmed: receipts.length, total: codes.length });
  return (
    <>
      {receipts.length > 0 ? (
        <Receipts receipts={receipts} hint={hint} isNews />
      ) : (
        <Outcome {...looks.waiting} title={t('codes.ended.waiting.title')} hint={hint} isNews />
      )}
      {waiting.map((code) => (
        <CodeRow key={code.id} code={code} onOpen={onOpen} />
      ))}
      {waiting.length > 0 && <Notice tone="neutral" text={t('trip.pointsFollow')} />}
    </>
  );
}
