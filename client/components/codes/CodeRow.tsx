import { type DisposalCode, palette } from '@recycling/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '@/hooks/useCountdown';
import { useServerClock } from '@/hooks/useServerClock';
import { formatMoment } from '@/locales/formats';
import { statusOf } from '@/rules/countdown';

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

export const CodeRow = memo(function CodeRow({ code, onOpen, showsStatus, action }: Props): ReactElement {
  const { t } = useTranslation();
  const status = useServerClock((now) => statusOf(code, now));
  const countdown = useCountdown(code);
  const trailing = showsStatus ? (
    <StatusPill status={status} />
  ) : (
    !action && <Icon name="qr-code-outline" color={palette.text} />
  );
  return (
    <Row
      isCard
      title={t(`categories.${code.category}.name`)}
      hint={countdown ?? formatMoment(code.usedAt ?? code.createdAt)}
      leading={<IconSquare category={code.category} />}
      trailing={trailing}
      action={action}
      onPress={() => onOpen(code.id)}
    />
  );
});
