import { palette } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { printer } from '@/device/printer';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCodes, useCountdown, useMakerName } from '@/hooks/useCodes';
import type { StackProps } from '@/navigation/routes';
import { type Code, isReady } from '@/rules/codes';
import { setMark } from '@/services/codes';
import { renderPaperSheet } from '@/services/paperSheet';

function Choice({ code, isChosen, onPress }: { code: Code; isChosen: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = useMakerName(code);
  const lines = [useCountdown(code), code.printed && t('codes.onPaper'), name && t('codes.madeBy', { name })];
  return (
    <Row
      role="checkbox"
      aria-checked={isChosen}
      title={t(`categories.${code.category}.name`)}
      hint={lines.filter(Boolean).join('\n')}
      leading={<IconSquare category={code.category} />}
      trailing={
        <Icon
          name={isChosen ? 'checkbox' : 'square-outline'}
          color={isChosen ? palette.green : palette.hint}
          size={28}
        />
      }
      onPress={onPress}
    />
  );
}

export function PaperCodesScreen({ navigation }: StackProps<'PaperCodes'>): ReactElement {
  const { t } = useTranslation();
  const { codes } = useCodes();
  const ready = codes.filter(isReady);
  const [chosenIds, setChosenIds] = useState(ready.length === 1 ? ready.map(({ id }) => id) : []);
  // These stay listed, in case the printer jams.
  const [printedIds, setPrintedIds] = useState<string[]>([]);
  const listed = codes.filter((code) => isReady({ ...code, printed: code.printed && !printedIds.includes(code.id) }));
  const chosen = listed.filter(({ id }) => chosenIds.includes(id));

  const output = useApiMutation(async (way: 'print' | 'send') => {
    await printer[way]?.(await renderPaperSheet(chosen), t('paper.title'));
    setPrintedIds([...printedIds, ...chosenIds]);
    for (const { id } of chosen) setMark(id, 'printed');
  });
  const button = (way: 'print' | 'send'): ReactElement => (
    <Button
      look={way === 'print' ? 'primary' : 'secondary'}
      icon={way === 'print' ? 'print' : 'share-outline'}
      label={t(`paper.${way}`)}
      disabled={chosen.length === 0}
      isBusy={output.isPending && output.input === way}
      onPress={() => output.run(way)}
    />
  );
  const footer = listed.length > 0 && (
    <>
      {output.failure && <Notice tone="danger" text={t('paper.failed')} />}
      {button('print')}
      {printer.send && button('send')}
    </>
  );

  return (
    <Screen title={t('paper.title')} onBack={navigation.goBack} footer={footer}>
      <AppText color={palette.hintOnWell}>{t('paper.intro')}</AppText>
      {printedIds.length > 0 && <Notice tone="good" text={t('paper.done')} />}
      {listed.length > 0 ? (
        <Section title={t('paper.choose')}>
          <RowGroup>
            {listed.map((code) => {
              const isChosen = chosenIds.includes(code.id);
              const toggled = isChosen ? chosenIds.filter((id) => id !== code.id) : [...chosenIds, code.id];
              return <Choice key={code.id} code={code} isChosen={isChosen} onPress={() => setChosenIds(toggled)} />;
            })}
          </RowGroup>
          {!printer.send && <AppText variant="hint">{t('paper.sendFromBrowser')}</AppText>}
        </Section>
      ) : (
        <EmptyState icon="qr-code-outline" title={t('paper.none')} hint={t('paper.noneHint')} />
      )}
    </Screen>
  );
}
