import { palette, type PointEntry, type Tone, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoment } from '@/locales/formats';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconSquare } from '../IconSquare';
import { Row } from '../Row';

const looks: Record<PointEntry['reason'], { icon: IconName; tone: Tone }> = {
  disposal: { icon: 'leaf', tone: tones.good },
  streak: { icon: 'flame', tone: tones.warning },
  quiz: { icon: 'school', tone: tones.info },
  redeem: { icon: 'gift', tone: tones.neutral },
  correction: { icon: 'create', tone: tones.info },
  unknown: { icon: 'swap-vertical', tone: tones.neutral },
};

export function PointRow({ entry: { reason, delta, at } }: { entry: PointEntry }): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Row
      isCard
      title={t(`progress.reasons.${reason}`)}
      hint={formatMoment(at)}
      leading={<IconSquare {...looks[reason]} />}
      trailing={
        <AppText variant="section" color={delta > 0 ? palette.green : palette.text}>
          {`${delta > 0 ? '+' : '−'}${Math.abs(delta).toLocaleString(i18n.language)}`}
        </AppText>
      }
    />
  );
}
