import { type DisposalCode, limits, pointsPerDisposal } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CodeRow } from '@/components/codes/CodeRow';
import { EmptyState } from '@/components/EmptyState';
import { ReceiptRow } from '@/components/home/ReceiptRow';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Section } from '@/components/Section';
import { useAwaitedCodes, useUnendedCodes, useUnseenReceipts } from '@/hooks/useCodes';
import type { ApiQuery } from '@/hooks/useApiQuery';
import { isUnread } from '@/rules/codePhase';

interface Props {
  active: ApiQuery<DisposalCode[]>;
  hasDisposals: boolean;
  onOpen: (codeId: string) => void;
  onPrint: () => void;
}

/** News of confirmations, then the codes that are ready for a bin, then those that wait for one's word. */
export function HomeCodes({ active, hasDisposals, onOpen, onPrint }: Props): ReactElement {
  const { t } = useTranslation();
  const receipts = useUnseenReceipts();
  const { waiting, ended } = useAwaitedCodes();
  const used = useUnendedCodes().length;
  const rows = (codes: DisposalCode[]): ReactElement[] =>
    codes.map((code) => <CodeRow key={code.id} code={code} onOpen={onOpen} />);
  const empty = (
    <Card>
      <EmptyState
        icon="qr-code-outline"
        title={t(hasDisposals ? 'home.noCodes' : 'home.firstCode')}
        hint={t(hasDisposals ? 'home.noCodesHint' : 'home.firstCodeHint', { points: pointsPerDisposal })}
      />
    </Card>
  );
  const isOnlyWaiting = waiting.length > 0 && active.data?.length === 0;

  return (
    <>
      {receipts.map((receipt) => (
        <ReceiptRow key={receipt.codeId} receipt={receipt} onPress={() => onOpen(receipt.codeId)} />
      ))}
      {rows(ended)}
      {!isOnlyWaiting && (
        <Section
          title={t('home.activeCodes')}
          aside={used > 0 && <AppText variant="hint">{t('common.outOf', { used, most: limits.activeCodes })}</AppText>}
        >
          <QueryBoundary read={active}>
            {(codes) =>
              codes.length === 0 ? (
                empty
              ) : (
                <>
                  {rows(codes)}
                  {codes.some(isUnread) && (
                    <Button look="link" icon="print-outline" label={t('paper.open')} onPress={onPrint} />
                  )}
                </>
              )
            }
          </QueryBoundary>
        </Section>
      )}
      {waiting.length > 0 && <Section title={t('codes.ended.waiting.title')}>{rows(waiting)}</Section>}
    </>
  );
}
