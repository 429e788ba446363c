import { type CodeStatus, tones } from '@recycling/contract';
import type { LoggedScan } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';

export function ScanResultPill({ kind, result }: Pick<LoggedScan, 'kind' | 'result'>): ReactElement {
  const { t } = useTranslation();
  if (result !== 'ok') return <Pill tone={tones.danger}>{t(`scans.results.${result}`)}</Pill>;
  return <Pill tone={kind === 'disposal' ? tones.good : tones.info}>{t(`scans.passed.${kind}`)}</Pill>;
}

const statusTones = { active: tones.info, used: tones.good, expired: tones.neutral, cancelled: tones.neutral };

export function CodeStatusPill({ status }: { status: CodeStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={statusTones[status]}>{t(`scans.statuses.${status}`)}</Pill>;
}

const bagTones = {
  confirmed: tones.good,
  counted: tones.good,
  uncounted: tones.warning,
  dismissed: tones.neutral,
  taken_back: tones.danger,
};

export function BagStatePill({ state }: { state: keyof typeof bagTones }): ReactElement {
  const { t } = useTranslation();
  return <Pill tone={bagTones[state]}>{t(`households.codes.bags.${state}`)}</Pill>;
}
