import { palette, type PointEntry, type Tone, tones } from '@recycling/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoment } from '@/locales/formats';
import { formatNumber } from '@/locales/numbers';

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

/** What the entry was for, and a line that says more. */
function wordsFor(entry: PointEntry, t: TFunction): [title: string, detail?: string] {
  const { reason, delta, binName, reward, episode } = entry;
  const name = t(`progress.reasons.${reason}`);
  const category = entry.category && t(`categories.${entry.category}.name`);
  if (reason === 'disposal') return [category ?? name, binName];
  if (reason === 'redeem') return [reward ?? name];
  if (reason !== 'correction') return [name, episode];
  const bag = category && binName ? `\n${category} · ${binName}` : '';
  return [name, t(delta > 0 ? 'progress.bagCounted' : 'progress.bagTakenBack') + bag];
}

export function PointRow({ entry }: { entry: PointEntry }): ReactElement {
  const { t } = useTranslation();
  const { reason, delta, at, category } = entry;
  const [title, detail] = wordsFor(entry, t);
  return (
    <Row
      isCard
      title={title}
      hint={[detail, formatMoment(at)].filter(Boolean).join('\n')}
      leading={
        reason === 'disposal' && category ? <IconSquare category={category} /> : <IconSquare {...looks[reason]} />
      }
      trailing={
        <AppText variant="section" color={delta > 0 ? palette.green : palette.text}>
          {`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
        </AppText>
      }
    />
  );
}
