import type { DisposalCode } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckedBanner } from '@/components/codes/CheckedBanner';
import { CodeFacts } from '@/components/codes/CodeFacts';
import { RefusalNotice } from '@/components/codes/RefusalNotice';
import { ScanCode } from '@/components/codes/ScanCode';
import { Swipeable } from '@/components/codes/Swipeable';
import { Notice } from '@/components/Notice';
import { space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNearestBin } from '@/hooks/useNearestBin';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import { formatMoment } from '@/locales/formats';
import { passedScanOf, refusalOf } from '@/rules/codePhase';
import { useTrip } from '@/store/trip';

interface Props {
  code: DisposalCode;
  isChecked: boolean;
  /** The server did not answer when last asked after the code. */
  isCutOff: boolean;
  onStep: ((step: 1 | -1) => void) | undefined;
}

/** Code view while the code can be scanned. */
export function ActiveCode({ code, isChecked, isCutOff, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refusal = refusalOf(code);
  const check = passedScanOf(code);
  const isInDoubt = useTrip(({ inDoubt }) => inDoubt.includes(code.id));
  const advice = useNearestBin(code.category, refusal?.binId);
  const isTight = useScreenHeight() === 'tight';

  return (
    <>
      {refusal && <RefusalNotice refusal={refusal} category={code.category} advice={advice} />}
      {isInDoubt && <Notice tone="warning" text={t('codes.mayBeCancelled')} />}
      {check && isChecked && <CheckedBanner binName={check.binName} />}
      {check && !isChecked && (
        <Notice
          tone="warning"
          icon="help-circle"
          text={t('codes.wasRead', { bin: check.binName, moment: formatMoment(check.at) })}
        />
      )}
      <View style={styles.stage}>
        <Swipeable onSwipe={onStep}>
          {!refusal && !check && !isTight && (
            <AppText variant="hint" centered style={styles.instruction}>
              {t('codes.showIt')}
            </AppText>
          )}
          <ScanCode code={code} />
        </Swipeable>
      </View>
      {(!isOnline || isCutOff) && !isInDoubt && (
        <Notice tone="neutral" icon="cloud-offline" text={t('codes.worksOffline')} />
      )}
      <CodeFacts code={code} advice={isChecked ? undefined : advice} />
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: space.gutter },
  stage: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: -space.gutter,
    overflow: 'hidden',
  },
});
