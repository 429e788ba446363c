import { type Tone, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodePhase } from '@/rules/codePhase';

import { Pill } from '../Pill';

const statusTones = {
  active: tones.info,
  waiting: tones.neutral,
  unknown: tones.neutral,
  used: tones.good,
  counted: tones.good,
  expired: tones.warning,
  cancelled: tones.neutral,
} satisfies Record<string, Tone>;

export function StatusPill({ phase }: { phase: CodePhase }): ReactElement {
  const { t } = useTranslation();
  const status = phase === 'checked' ? 'active' : phase;
  return <Pill label={t(`codes.status.${status}`)} tone={statusTones[status]} />;
}
