import { palette, type Tone, tones } from '@recycling/contract';
import type { TFunction } from 'i18next';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown, useMakerName } from '@/hooks/useCodes';
import { formatMoment } from '@/locales/formats';
import { type Code, isScannable } from '@/rules/codes';

import { Icon } from '../Icon';
import { IconSquare } from '../IconSquare';
import { Pill } from '../Pill';
import { Row } from '../Row';

const statusTones = {
  active: tones.info,
  waiting: tones.neutral,
  used: tones.good,
  expired: tones.warning,
  cancelled: tones.neutral,
} satisfies Record<string, Tone>;

export function StatusPill({ code }: { code: Code }): ReactElement {
  const { t } = useTranslation();
  const word = code.isWaiting ? 'waiting' : code.status;
  return <Pill label={t(`codes.status.${word}`)} tone={statusTones[word]} />;
}

/** What has become of a code. Nothing, for one that is ready. */
function describe(code: Code, t: TFunction): string | undefined {
  if (code.receipt?.takenBack) return t('receipt.takenBack');
  if (code.receipt) return t('codes.usedAt', { moment: formatMoment(code.receipt.usedAt) });
  if (code.isWaiting) return t('codes.noPointsYet');
  if (code.status === 'expired') return t('codes.ranOutAt', { moment: formatMoment(code.expiresAt) });
  if (code.status !== 'active') return t('codes.madeAt', { moment: formatMoment(code.createdAt) });
  if (code.passedAt) return t('codes.wasRead', { moment: formatMoment(code.passedAt) });
  if (code.mayBeCancelled) return t('codes.mayBeCancelledShort');
  return code.printed ? t('codes.onPaper') : undefined;
}

interface Props {
  code: Code;
  onOpen: (codeId: string) => void;
  /** For a list that mixes statuses. */
  showsStatus?: boolean;
  /** A button at the end of the row, while the code can be scanned. */
  action?: ReactNode;
}

export const CodeRow = memo(function CodeRow({ code, onOpen, showsStatus, action }: Props): ReactElement {
  const { t } = useTranslation();
  const countdown = useCountdown(code);
  const name = useMakerName(code);
  const canScan = isScannable(code);
  const lines = [canScan && countdown, describe(code, t), name && t('codes.madeBy', { name })];
  const icon = !action && <Icon name={code.printed ? 'print-outline' : 'qr-code-outline'} color={palette.text} />;
  return (
    <Row
      isCard
      title={t(`categories.${code.category}.name`)}
      hint={lines.filter(Boolean).join('\n')}
      leading={<IconSquare category={code.category} />}
      trailing={showsStatus || !canScan ? <StatusPill code={code} /> : icon}
      action={canScan && action}
      onPress={() => onOpen(code.id)}
    />
  );
});
