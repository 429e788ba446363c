import { type Category, categoryTones, type Tone, tones } from '@recycling/contract';
import type { ManagedBin } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function Pill({ tone, children }: { tone: Tone; children: string }): ReactElement {
  return (
    <span className="pill" style={{ color: tone.ink, background: tone.tint }}>
      {children}
    </span>
  );
}

export function CategoryPill({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={categoryTones[category]}>{t(`common.categories.${category}`)}</Pill>;
}

export function RetiredPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={tones.neutral}>{t('common.retired')}</Pill>;
}

export function PausedPill(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={tones.warning}>{t('households.paused')}</Pill>;
}

export function BinStatusPill({ bin: { retired, isSilent, status } }: { bin: ManagedBin }): ReactElement {
  const { t } = useTranslation();
  if (retired) return <RetiredPill />;
  const tone = { online: tones.good, full: tones.warning, offline: tones.danger }[status];
  return <Pill tone={tone}>{t(`bins.statuses.${isSilent ? 'silent' : status}`)}</Pill>;
}
