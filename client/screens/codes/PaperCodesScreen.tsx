import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SheetPreview } from '@/components/codes/SheetPreview';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { printer } from '@/device/printer';
import { useActiveCodes } from '@/hooks/useCodes';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { StackProps } from '@/navigation/routes';
import { isUnread } from '@/rules/codePhase';
import { renderPaperSheet } from '@/services/paperSheet';

export function PaperCodesScreen({ navigation }: StackProps<'PaperCodes'>): ReactElement {
  const { t } = useTranslation();
  const codes = useActiveCodes().data?.filter(isUnread) ?? [];
  const output = useApiMutation(async (way: 'print' | 'send') =>
    printer[way]?.(renderPaperSheet(codes), t('paper.title')),
  );
  const busyWay = output.isPending ? output.input : undefined;

  const footer = codes.length > 0 && (
    <>
      {output.failure && <Notice tone="danger" text={t('paper.failed')} />}
      <Button icon="print" label={t('paper.print')} isBusy={busyWay === 'print'} onPress={() => output.run('print')} />
      {printer.send ? (
        <Button
          look="secondary"
          icon="share-outline"
          label={t('paper.send')}
          isBusy={busyWay === 'send'}
          onPress={() => output.run('send')}
        />
      ) : (
        <AppText variant="hint" centered>
          {t('paper.sendFromBrowser')}
        </AppText>
      )}
    </>
  );

  return (
    <Screen title={t('paper.title')} onBack={navigation.goBack} footer={footer}>
      <AppText color={palette.hintOnWell}>{t('paper.intro')}</AppText>
      {codes.length > 0 ? (
        <SheetPreview codes={codes} />
      ) : (
        <EmptyState icon="qr-code-outline" title={t('home.noCodes')} hint={t('home.noCodesHint')} />
      )}
    </Screen>
  );
}
