import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CodePager } from '@/components/codes/CodePager';
import { EndedCode } from '@/components/codes/EndedCode';
import { MovingOn } from '@/components/codes/MovingOn';
import { NextStepButtons } from '@/components/codes/NextStepButtons';
import { StatusPill } from '@/components/codes/StatusPill';
import { IconSquare } from '@/components/IconSquare';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useCodeOrder } from '@/hooks/useCodeOrder';
import { useShownCode } from '@/hooks/useShownCode';
import type { StackProps } from '@/navigation/routes';
import { isScannable } from '@/rules/codePhase';
import { undoSetAside } from '@/services/trips';

import { ActiveCode } from './ActiveCode';
import { ActiveCodeButtons } from './ActiveCodeButtons';

export function CodeViewScreen({ navigation, route }: StackProps<'CodeView'>): ReactElement {
  const { t } = useTranslation();
  const { codeId } = route.params;
  const { read, phase, isNews, hasJustGoneIn } = useShownCode(codeId);
  const order = useCodeOrder(codeId);
  const { isTrip, others, next } = order;
  const { data: code } = read;

  const show = (id: string): void => navigation.setParams({ codeId: id });
  const showSummary = (): void => navigation.popTo('TripSummary');
  const [after, before] = [others.at(0), others.at(-1)];
  const onStep = after && before && ((by: 1 | -1): void => show((by === 1 ? after : before).id));

  const whileScannable = code && (
    <>
      {(isTrip || onStep) && <CodePager order={order} onStep={onStep} />}
      <ActiveCodeButtons key={code.id} code={code} />
    </>
  );
  const afterwards = code && (
    <>
      {isTrip && hasJustGoneIn && (
        <MovingOn
          text={t(next ? 'trip.nextSoon' : 'trip.summarySoon')}
          onDue={next ? () => show(next.id) : showSummary}
        />
      )}
      {isTrip && !next ? (
        <Button label={t('trip.seeSummary')} onPress={showSummary} />
      ) : (
        <NextStepButtons
          next={next}
          onNext={show}
          onNew={() => navigation.replace('NewCode')}
          onDone={isTrip ? showSummary : navigation.goBack}
        />
      )}
    </>
  );

  return (
    <Screen
      // A QR and a receipt each start at the top, however far the other was scrolled.
      key={String(isScannable(phase))}
      title={code ? t(`categories.${code.category}.name`) : t('codes.title')}
      emblem={code && <IconSquare category={code.category} size={40} />}
      aside={phase && <StatusPill phase={phase} />}
      onBack={navigation.goBack}
      background={palette.card}
      footer={isScannable(phase) ? whileScannable : afterwards}
    >
      <QueryBoundary read={read}>
        {(shown) =>
          isScannable(phase) ? (
            <ActiveCode
              code={shown}
              isChecked={phase === 'checked'}
              isCutOff={read.failure !== undefined}
              onStep={onStep}
            />
          ) : (
            <EndedCode code={shown} phase={phase ?? shown.status} isNews={isNews}>
              {phase === 'waiting' && (
                <Button
                  look="link"
                  icon="arrow-undo"
                  label={t('codes.bagIsNotIn')}
                  onPress={() => undoSetAside(shown)}
                />
              )}
            </EndedCode>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
