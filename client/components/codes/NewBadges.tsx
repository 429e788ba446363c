import type { Badge } from '@recycling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { badgeName } from '@/locales/formats';

import { BadgeMedal } from '../BadgeMedal';
import { Row } from '../Row';

export function NewBadges({ badges }: { badges: Badge[] }): ReactNode {
  const { t } = useTranslation();
  return badges.map((badge) => (
    <Row
      key={badge.id}
      isCard
      title={badgeName(badge)}
      hint={t('receipt.newBadge')}
      leading={<BadgeMedal badge={badge} />}
    />
  ));
}
