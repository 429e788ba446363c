import { type CodeStatus, codeStatuses } from '@recycling/contract';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/Chips';
import { CodeRow } from '@/components/codes/CodeRow';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { useCodeHistory } from '@/hooks/useCodes';
import type { StackProps } from '@/navigation/routes';

export function CodesHistoryScreen({ navigation }: StackProps<'CodesHistory'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<CodeStatus | 'waiting'>();
  const openCode = useCallback((codeId: string) => navigation.navigate('CodeView', { codeId }), [navigation]);
  const filters = [
    { value: undefined, label: t('common.all') },
    ...[...codeStatuses, 'waiting' as const].map((value) => ({ value, label: t(`codes.status.${value}`) })),
  ];

  return (
    <ListScreen
      title={t('codes.history')}
      onBack={navigation.goBack}
      read={useCodeHistory(status)}
      header={<Chips label={t('codes.filter')} options={filters} value={status} onChange={setStatus} />}
      renderItem={(code) => <CodeRow code={code} onOpen={openCode} showsStatus />}
      empty={
        status ? (
          <EmptyState icon="funnel-outline" title={t('codes.noMatch')} hint={t('codes.noMatchHint')} />
        ) : (
          <EmptyState icon="time-outline" title={t('codes.noHistory')} hint={t('codes.noHistoryHint')} />
        )
      }
    />
  );
}
