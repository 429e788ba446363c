import { type DisposalCode, limits } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatMoment, groupsOf } from '@/locales/formats';
import type { Refusal } from '@/store/scans';

import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { ReceiptView } from './ReceiptView';
import { RefusalNotice } from './RefusalNotice';

interface Props {
  code: DisposalCode;
  refusal: Refusal | undefined;
  isNews: boolean;
}

/** What stands in place of the QR once a code is used, expired or cancelled. */
export function EndedCode({ code, refusal, isNews }: Props): ReactElement {
  const { t } = useTranslation();
  const end = code.status === 'cancelled' ? 'cancelled' : 'expired';
  const title = t(`codes.ended.${end}.title`);
  useAnnouncement(code.receipt ? undefined : title);
  return (
    <>
      {refusal && refusal.result !== 'category_mismatch' && (
        <RefusalNotice refusal={refusal} category={code.category} />
      )}
      {code.receipt ? (
        <ReceiptView receipt={code.receipt} isNews={isNews} />
      ) : (
        <View role="alert" style={styles.middle}>
          <EmptyState
            icon={end === 'expired' ? 'hourglass-outline' : 'close-circle-outline'}
            title={title}
            hint={t(`codes.ended.${end}.hint`, { moment: formatMoment(code.expiresAt) })}
          />
          <AppText variant="hint" centered>
            {t('codes.reference', { digits: groupsOf(code.token.slice(0, limits.referenceDigits)).join(' ') })}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
