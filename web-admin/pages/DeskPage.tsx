import { tones } from '@recycling/contract';
import { adminCalls, type DeskVoucher } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { MdBlock, MdCheckCircle, MdConfirmationNumber } from 'react-icons/md';

import { ask } from '../api/http';
import { NarrowPage } from '../components/NarrowPage';
import { OneFieldForm } from '../components/form/OneFieldForm';
import { ErrorNotice } from '../components/ErrorNotice';
import { useCityTime, useStaff } from '../hooks/useStaff';
import { useDeskWords } from '../locales/deskWords';

const looks = {
  issued: { tone: tones.info, Icon: MdConfirmationNumber },
  accepted: { tone: tones.good, Icon: MdCheckCircle },
  used: { tone: tones.danger, Icon: MdBlock },
  expired: { tone: tones.danger, Icon: MdBlock },
};

function FoundVoucher({ found, onNext }: { found: DeskVoucher; onNext: () => void }): ReactElement {
  const { words, language, explain } = useDeskWords();
  const cityTime = useCityTime(language);
  const [voucher, setVoucher] = useState(found);
  const request = { body: { code: found.code } };
  const marking = useMutation({
    mutationFn: () => ask(adminCalls.markVoucherUsed, request),
    onSuccess: setVoucher,
    // Another till may have been first, or the reply lost: show how the voucher stands now.
    onError: () => ask(adminCalls.lookUpVoucher, request).then(setVoucher, () => undefined),
  });
  const verdict = marking.isSuccess ? 'accepted' : voucher.status;
  const isOpen = verdict === 'issued';
  const { tone, Icon } = looks[verdict];

  return (
    <div className="card stack">
      <p className="verdict" role="status" style={{ color: tone.ink, background: tone.tint }}>
        <Icon aria-hidden /> {words[verdict]}
      </p>
      <div>
        <h2>{voucher.title}</h2>
        <p>{voucher.partner}</p>
        <p className="code">{voucher.code}</p>
        <p className="hint">
          {voucher.usedAt ? words.usedAt : words.validUntil} {cityTime(voucher.usedAt ?? voucher.expiresAt)}
        </p>
      </div>
      {isOpen && <ErrorNotice message={explain(marking.error)} />}
      {/* It stays in place, so that a double tap cannot dismiss the verdict. */}
      <button
        type="button"
        className="primary"
        disabled={!isOpen || marking.isPending}
        onClick={() => marking.mutate()}
      >
        {words.markUsed}
      </button>
      <button type="button" disabled={marking.isPending} onClick={onNext}>
        {words.nextVoucher}
      </button>
    </div>
  );
}

export function DeskPage(): ReactElement {
  const { words } = useDeskWords();
  const partners = useStaff()?.partners.join(', ');
  const [code, setCode] = useState('');
  const lookUp = useMutation({
    mutationFn: () => ask(adminCalls.lookUpVoucher, { body: { code } }),
    onSuccess: () => setCode(''),
  });

  return (
    <NarrowPage title={words.desk}>
      {partners && <p className="hint">{partners}</p>}
      {lookUp.data ? (
        <FoundVoucher found={lookUp.data} onNext={lookUp.reset} />
      ) : (
        <OneFieldForm
          label={words.voucherCode}
          hint={words.deskHint}
          button={words.lookUp}
          input={{
            value: code,
            className: 'code',
            autoCapitalize: 'characters',
            autoComplete: 'off',
            spellCheck: false,
          }}
          onType={setCode}
          write={lookUp}
        />
      )}
    </NarrowPage>
  );
}
