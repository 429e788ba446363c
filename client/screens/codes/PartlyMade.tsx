import { tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconSquare } from '@/components/IconSquare';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { NewCodes } from '@/hooks/useNewCodes';

/** New code after a limit or a lost signal has stopped it halfway through the bags. */
export function PartlyMade({ newCodes, onBack }: { newCodes: NewCodes; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { bags, made, failure, isBusy, isNextUnknown, retry, settle } = newCodes;
  const isShort = made.length < bags.length;
  const canRetry = isShort && failure?.isOutcomeUnknown !== false;
  const footer = (
    <>
      {canRetry && <Button icon="refresh" label={t('common.retry')} isBusy={isBusy} onPress={retry} />}
      <Button
        look={canRetry ? 'secondary' : 'primary'}
        label={t('trip.goWith', { count: made.length })}
        disabled={isBusy}
        onPress={settle}
      />
    </>
  );

  return (
    <Screen title={t('codes.new')} onBack={onBack} footer={footer}>
      {failure && isShort && <Notice tone="warning" text={failure.text} />}
      <Section title={t('trip.partlyMade', { made: made.length, total: bags.length })}>
        <RowGroup>
          {bags.map((category, index) => (
            <Row
              key={index}
              title={t(`categories.${category}.name`)}
              leading={<IconSquare category={category} />}
              trailing={
                index < made.length ? (
                  <Pill icon="checkmark" label={t('trip.ready')} tone={tones.good} />
                ) : (
                  <Pill
                    label={t(isNextUnknown && index === made.length ? 'codes.status.unknown' : 'trip.notMade')}
                    tone={tones.neutral}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
