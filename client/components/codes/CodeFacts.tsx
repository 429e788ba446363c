import { type DisposalCode, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '@/hooks/useCountdown';
import type { BinAdvice } from '@/hooks/useNearestBin';
import { formatDistance, formatMoment } from '@/locales/formats';

import { IconSquare } from '../IconSquare';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

/** How long an active code has, and where to take it. */
export function CodeFacts({ code, advice }: { code: DisposalCode; advice: BinAdvice | undefined }): ReactElement {
  const { t } = useTranslation();
  const countdown = useCountdown(code);
  const pin = <IconSquare icon="location" tone={tones.neutral} size={36} />;
  return (
    <RowGroup>
      <Row
        title={countdown ?? t('codes.status.expired')}
        hint={t('codes.validUntil', { moment: formatMoment(code.expiresAt) })}
        leading={<IconSquare icon="time" tone={tones.neutral} size={36} />}
      />
      {advice?.bin && (
        <Row
          title={
            advice.metres === undefined ? advice.bin.name : `${advice.bin.name} · ${formatDistance(advice.metres)}`
          }
          hint={[t(advice.isFromCentre ? 'codes.nearestToCentre' : 'codes.nearest'), advice.bin.address]
            .filter(Boolean)
            .join(' · ')}
          leading={pin}
        />
      )}
      {advice && !advice.bin && (
        <Row title={t('codes.noBin', { object: t(`categories.${code.category}.object`) })} leading={pin} />
      )}
    </RowGroup>
  );
}
