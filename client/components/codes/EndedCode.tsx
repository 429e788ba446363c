import { type DisposalCode, limits, tones } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useContact } from '@/hooks/useContact';
import { useServerClock } from '@/hooks/useServerClock';
import { formatMoment, splitIntoGroups } from '@/locales/formats';
import { type CodePhase, mayStillCount, refusalOf } from '@/rules/codePhase';

import { AppText } from '../AppText';
import { Outcome } from './Outcome';
import { ReceiptView } from './ReceiptView';
import { RefusalNotice } from './RefusalNotice';

const looks = {
  waiting: { icon: 'time-outline', tone: tones.info },
  unknown: { icon: 'help', tone: tones.info },
  expired: { icon: 'hourglass-outline', tone: tones.warning },
  cancelled: { icon: 'close', tone: tones.neutral },
} as const;

const hasLook = (phase: CodePhase): phase is keyof typeof looks => phase in looks;

interface Props {
  code: DisposalCode;
  phase: CodePhase;
  isNews: boolean;
  /** What can still be done with the code. */
  children?: ReactNode;
}

/** What stands in place of the QR once a code is set aside or has ended. */
export function EndedCode({ code, phase, isNews, children }: Props): ReactElement {
  const { t } = useTranslation();
  const withContact = useContact();
  const refusal = refusalOf(code);
  const mayBeLate = useServerClock((now) => phase === 'expired' && mayStillCount(code, now));
  const moment = formatMoment(code.expiresAt);
  return (
    <>
      {refusal && (refusal.result !== 'category_mismatch' || phase === 'waiting') && phase !== 'counted' && (
        <RefusalNotice refusal={refusal} category={code.category} />
      )}
      {code.receipt && <ReceiptView receipt={code.receipt} isCountedByCity={phase === 'counted'} isNews={isNews} />}
      {hasLook(phase) && (
        <View style={styles.middle}>
          <Outcome
            {...looks[phase]}
            title={t(`codes.ended.${phase}.title`)}
            hint={t(mayBeLate ? 'codes.ended.expired.lateHint' : `codes.ended.${phase}.hint`, { moment })}
            isNews
          />
          {children}
          <AppText variant="hint" centered>
            {withContact(
              t('codes.reference', {
                digits: splitIntoGroups(code.token.slice(0, limits.referenceDigits)).join('\u00A0'),
              }),
            )}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.inset },
});
