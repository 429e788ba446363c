import type { DisposalCode } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CancelCodeDialog } from '@/components/codes/CancelCodeDialog';
import { CodeFacts } from '@/components/codes/CodeFacts';
import { RefusalNotice } from '@/components/codes/RefusalNotice';
import { ScanCode } from '@/components/codes/ScanCode';
import { Swipeable } from '@/components/codes/Swipeable';
import { Notice } from '@/components/Notice';
import { space } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNearestBin } from '@/hooks/useNearestBin';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import { useWrite } from '@/hooks/useWrite';
import { cancelCode } from '@/services/codeService';
import type { Refusal } from '@/store/scans';

interface Props {
  code: DisposalCode;
  refusal: Refusal | undefined;
  /** The server did not answer when last asked after the code. */
  isCutOff: boolean;
  onStep: ((step: 1 | -1) => void) | undefined;
}

/** Code view while the code can be scanned. */
export function ActiveCode({ code, refusal, isCutOff, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const advice = useNearestBin(code.category, refusal?.binId);
  const isTight = useScreenHeight() === 'tight';
  const cancel = useWrite(cancelCode);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      {refusal && <RefusalNotice refusal={refusal} category={code.category} advice={advice} />}
      <View style={styles.stage}>
        <Swipeable onSwipe={onStep}>
          {!refusal && !isTight && (
            <AppText variant="hint" centered style={styles.instruction}>
              {t('codes.showIt')}
            </AppText>
          )}
          <ScanCode code={code} />
        </Swipeable>
      </View>
      {(!isOnline || isCutOff) && <Notice tone="neutral" icon="cloud-offline" text={t('codes.worksOffline')} />}
      <CodeFacts code={code} advice={advice} />
      <Button look="dangerLink" label={t('codes.cancel')} onPress={() => setIsAsking(true)} />
      {isAsking && <CancelCodeDialog code={code} cancel={cancel} onClose={() => setIsAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: space.gutter },
  stage: {
    flexGrow: 1,
    justifyContent: 'center',
    marginHorizontal: -space.gutter,
    paddingBottom: space.small,
    overflow: 'hidden',
  },
});
