import { type CodeStatus, type Tone, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../Pill';

const statusTones: Record<CodeStatus, Tone> = {
  active: tones.info,
  used: tones.good,
  expired: tones.warning,
  cancelled: tones.neutral,
};

export function StatusPill({ status }: { status: CodeStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`codes.status.${status}`)} tone={statusTones[status]} />;
}
