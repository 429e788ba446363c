import { type DisposalCode, palette } from '@recycling/contract';
import type { TFunction } from 'i18next';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhases } from '@/hooks/useCodes';
import { useCountdown } from '@/hooks/useCountdown';
import { formatMoment } from '@/locales/formats';
import { type CodePhase, isScannable, passedScanOf } from '@/rules/codePhase';

import { Icon } from '../Icon';
import { IconSquare } from '../IconSquare';
import { Row } from '../Row';
import { StatusPill } from './StatusPill';

interface Props {
  code: DisposalCode;
  onOpen: (codeId: string) => void;
  /** For a list that mixes statuses. */
  showsStatus?: boolean;
  action?: ReactNode;
}

function endOf({ receipt, createdAt, expiresAt }: DisposalCode, phase: CodePhase, t: TFunction): string {
  if (receipt?.takenBack) return t('receipt.takenBack');
  if (receipt) return t('codes.usedAt', { moment: formatMoment(receipt.usedAt) });
  if (phase === 'waiting') return t('codes.noPointsYet');
  if (phase === 'unknown') return t('codes.ended.unknown.title');
  if (phase === 'expired') return t('codes.ranOutAt', { moment: formatMoment(expiresAt) });
  return t('codes.madeAt', { moment: formatMoment(createdAt) });
}

export const CodeRow = memo(function CodeRow({ code, onOpen, showsStatus, action }: Props): ReactElement {
  const { t } = useTranslation();
  const [phase = code.status] = usePhases([code]);
  const countdown = useCountdown(code);
  const canScan = isScannable(phase);
  const check = passedScanOf(code);
  const status = check ? t('codes.wasRead', { bin: check.binName, moment: formatMoment(check.at) }) : countdown;
  const trailing =
    showsStatus || !canScan ? (
      <StatusPill phase={phase} />
    ) : (
      !action && <Icon name="qr-code-outline" color={palette.text} />
    );
  return (
    <Row
      isCard
      title={t(`categories.${code.category}.name`)}
      hint={canScan ? status : endOf(code, phase, t)}
      leading={<IconSquare category={code.category} />}
      trailing={trailing}
      action={canScan && action}
      onPress={() => onOpen(code.id)}
    />
  );
});
