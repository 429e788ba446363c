import { ApiError, type CallRequest, parseReply, tones } from '@recycling/contract';
import { adminCalls, type DeskVoucher } from '@recycling/contract/admin';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MdBlock, MdCheckCircle, MdConfirmationNumber, MdHelpOutline } from 'react-icons/md';
import { useLocation, useNavigate } from 'react-router';

import { send } from '../api/http';
import { ErrorNotice } from '../components/ErrorNotice';
import { CardForm } from '../components/form/CardForm';
import { Input } from '../components/form/FormField';
import { NarrowPage } from '../components/NarrowPage';
import { useApiMutation } from '../hooks/useApi';
import { useCityTime, useStaff } from '../hooks/useStaff';
import { describeError } from '../locales/errorMessages';

const refused = { tone: tones.danger, Icon: MdBlock };
const verdictStyles = {
  issued: { tone: tones.info, Icon: MdConfirmationNumber },
  unsure: { tone: tones.warning, Icon: MdHelpOutline },
  accepted: { tone: tones.good, Icon: MdCheckCircle },
  used: refused,
  expired: refused,
  gone: refused,
};
type Verdict = keyof typeof verdictStyles;

const verdictsByError: Record<string, Verdict> = {
  voucher_used: 'used',
  voucher_expired: 'expired',
  not_found: 'gone',
};

/** How long after a use the customer may still stand at the till, waiting for a reply that was lost. */
const atTillMs = 10 * 60_000;

type DeskCall = typeof adminCalls.lookUpVoucher | typeof adminCalls.markVoucherUsed;
type DeskReply = DeskVoucher & { wasUsedEarlier: boolean };

async function callDesk<C extends DeskCall>(call: C, request: CallRequest<C>): Promise<DeskReply> {
  const { data, headers } = await send(call, request);
  const voucher = parseReply<DeskCall>(call, data);
  // By the server's clock, since a till's may be wrong.
  const wasUsedEarlier = voucher.usedAt !== null && Date.parse(headers.date) - Date.parse(voucher.usedAt) > atTillMs;
  return { ...voucher, wasUsedEarlier };
}

// Each text is its element's only child. React can then replace it even after a browser has translated the page.
function FoundVoucher({ found, onNext }: { found: DeskReply; onNext: () => void }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const { code, title, partner, status, expiresAt } = found;
  const markUsed = useApiMutation(
    (_: void, idempotencyKey) => callDesk(adminCalls.markVoucherUsed, { body: { code }, idempotencyKey }),
    { mutationName: `desk ${code}`, retries: 2 },
  );
  const refusal = markUsed.error instanceof ApiError ? verdictsByError[markUsed.error.code] : undefined;
  // If another till used the voucher first, this finds out when.
  const { data: latest } = useQuery({
    queryKey: [adminCalls.lookUpVoucher.path, code],
    queryFn: () => callDesk(adminCalls.lookUpVoucher, { body: { code } }),
    enabled: refusal === 'used',
    gcTime: 0,
  });
  const { usedAt, wasUsedEarlier } = markUsed.data ?? latest ?? found;
  // This till may itself have marked it as used, if the response was lost.
  const isUnsure = markUsed.isUnconfirmed && (markUsed.isError || status === 'used');
  const outcome = markUsed.isSuccess ? 'accepted' : (refusal ?? (isUnsure ? 'unsure' : status));
  const verdict = wasUsedEarlier ? 'used' : outcome;
  const isOpen = verdict === 'issued' || verdict === 'unsure';
  const { tone, Icon } = verdictStyles[verdict];

  return (
    <div className="card stack">
      <p className="verdict" role="status" style={{ color: tone.ink, background: tone.tint }}>
        <Icon aria-hidden />
        <span>{t(`desk.verdicts.${verdict}`)}</span>
      </p>
      <div>
        <h2>{title}</h2>
        <p>{partner}</p>
        <p className="code" translate="no">
          {code}
        </p>
        <p className="hint">{t(usedAt ? 'desk.usedAt' : 'desk.validUntil', { time: cityTime(usedAt ?? expiresAt) })}</p>
      </div>
      {isOpen && <ErrorNotice message={describeError(markUsed.error, 'desk')} />}
      {/* The button stays in place, so that a double tap cannot dismiss the result. */}
      <button
        type="button"
        className="primary"
        disabled={!isOpen || markUsed.isPending}
        onClick={() => markUsed.mutate()}
      >
        {t('desk.markUsed')}
      </button>
      <button type="button" disabled={markUsed.isPending} onClick={onNext}>
        {t('desk.next')}
      </button>
    </div>
  );
}

/** A hand scanner types the whole URL from the voucher's QR code. */
const readCode = (text: string): string => text.slice(text.lastIndexOf('#') + 1);

export function DeskPage(): ReactElement {
  const { t } = useTranslation();
  const partners = useStaff()?.partners.join(', ');
  const [code, setCode] = useState('');
  const { hash } = useLocation();
  const navigate = useNavigate();
  const lookUp = useMutation({
    mutationFn: (text: string) => callDesk(adminCalls.lookUpVoucher, { body: { code: readCode(text) } }),
    onSuccess: () => setCode(''),
    onError: (_error, text) => setCode(readCode(text)),
  });

  const { mutate } = lookUp;
  useEffect(() => {
    // Removes the code from the URL, so that scanning it again repeats the lookup.
    if (hash) mutate(hash, { onSuccess: () => navigate({ hash: '' }, { replace: true }) });
  }, [hash, mutate, navigate]);

  return (
    <NarrowPage title={t('common.nav.desk')}>
      {partners && <p className="hint">{partners}</p>}
      {lookUp.data ? (
        <FoundVoucher found={lookUp.data} onNext={lookUp.reset} />
      ) : (
        <CardForm area="desk" button={t('desk.lookUp')} mutation={{ ...lookUp, mutate: () => mutate(code) }}>
          <Input
            label={t('desk.code')}
            hint={t('desk.hint')}
            className="code"
            autoFocus
            autoCapitalize="characters"
            spellCheck={false}
            value={code}
            onChange={({ target }) => setCode(target.value)}
          />
        </CardForm>
      )}
    </NarrowPage>
  );
}
