import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import { useServerClock } from '@/hooks/useServerClock';
import { formatMoment } from '@/locales/formats';
import { type Code, findRejection, type Rejection } from '@/rules/codes';

import { AppText } from '../AppText';
import { Entrance } from '../Entrance';
import { Icon } from '../Icon';
import { Notice } from '../Notice';

// After this, the bin's flap has long been shut again.
const flapOpenMs = 10 * 60_000;

function PutItIn({ binName }: { binName: string }): ReactElement {
  const { t } = useTranslation();
  const isTall = useScreenHeight() === 'tall';
  useAnnouncement(t('codes.putItIn'));
  return (
    <Entrance motion="rise" style={styles.banner}>
      {isTall && <Icon name="arrow-down-circle" color={palette.onGreen} size={44} />}
      <View role="alert" style={styles.words}>
        <AppText variant={isTall ? 'title' : 'section'} color={palette.onGreen}>
          {t('codes.putItIn')}
        </AppText>
        <AppText variant="hint" color={palette.onGreen}>
          {t('codes.checkedBy', { bin: binName })}
        </AppText>
      </View>
    </Entrance>
  );
}

/** Which bin rejected the code and why, and where to go instead. */
export function RejectionNotice(props: { code: Code; rejection: Rejection; otherBin?: string }): ReactElement {
  const { t } = useTranslation();
  const { code, rejection, otherBin } = props;
  const object = t(`categories.${code.category}.object`);
  const why = t(`codes.refused.${rejection.result}`, { bin: rejection.binName, object });
  return <Notice tone="danger" text={otherBin ? `${why} ${t('codes.tryBin', { bin: otherBin })}` : why} />;
}

/** The one thing to do now, under the QR. */
export function CodePrompt({
  code,
  hasSignal,
  otherBin,
}: {
  code: Code;
  hasSignal: boolean;
  otherBin?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { passedAt, lastScan } = code;
  const rejection = findRejection(code);
  const hasJustPassed = useServerClock((now) => passedAt !== null && now - Date.parse(passedAt) < flapOpenMs);

  if (code.mayBeCancelled) return <Notice tone="warning" text={t('codes.mayBeCancelled')} />;
  if (rejection) return <RejectionNotice code={code} rejection={rejection} otherBin={otherBin} />;
  if (hasJustPassed && lastScan) return <PutItIn binName={lastScan.binName} />;
  if (passedAt) {
    return <Notice tone="warning" icon="help-circle" text={t('codes.wasRead', { moment: formatMoment(passedAt) })} />;
  }
  if (code.printed) return <Notice tone="warning" icon="print-outline" text={t('codes.printedWarning')} />;
  return (
    <View style={styles.plain}>
      <AppText variant="strong" centered>
        {t('codes.showIt')}
      </AppText>
      {!hasSignal && (
        <AppText role="alert" variant="hint" centered>
          {t('codes.worksOffline')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.inset,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    backgroundColor: palette.green,
  },
  words: { flex: 1 },
  plain: { gap: 2 },
});
