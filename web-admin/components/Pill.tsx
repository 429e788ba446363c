import { type Category, categoryTones, type Tone, tones } from '@recycling/contract';
import type { ManagedBin } from '@recycling/contract/admin';
import type { ReactElement } from 'react';

import { categoryNames } from '../locales/names';

export const binStatusNames = { online: 'Online', full: 'Full', offline: 'Offline' };

export function Pill({ tone, children }: { tone: Tone; children: string }): ReactElement {
  return (
    <span className="pill" style={{ color: tone.ink, background: tone.tint }}>
      {children}
    </span>
  );
}

export function CategoryPill({ category }: { category: Category }): ReactElement {
  return <Pill tone={categoryTones[category]}>{categoryNames[category]}</Pill>;
}

export function RetiredPill(): ReactElement {
  return <Pill tone={tones.neutral}>Retired</Pill>;
}

export function BinStatusPill({ bin: { retired, isSilent, status } }: { bin: ManagedBin }): ReactElement {
  if (retired) return <RetiredPill />;
  const tone = { online: tones.good, full: tones.warning, offline: tones.danger }[status];
  return <Pill tone={tone}>{isSilent ? 'Silent' : binStatusNames[status]}</Pill>;
}
