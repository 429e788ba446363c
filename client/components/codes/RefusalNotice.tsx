import type { Category } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BinAdvice } from '@/hooks/useNearestBin';
import type { Rejection } from '@/rules/codePhase';

import { Notice } from '../Notice';

interface Props {
  refusal: Rejection;
  category: Category;
  advice?: BinAdvice;
}

/** Which bin said no and why, and where to go instead. */
export function RefusalNotice({ refusal, category, advice }: Props): ReactElement {
  const { t } = useTranslation();
  const object = t(`categories.${category}.object`);
  const why = t(`codes.refused.${refusal.result}`, { bin: refusal.binName, object });
  return <Notice tone="danger" text={advice?.bin ? `${why} ${t('codes.tryBin', { bin: advice.bin.name })}` : why} />;
}
