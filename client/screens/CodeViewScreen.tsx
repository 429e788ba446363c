import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodePager } from '@/components/codes/CodePager';
import { EndedCode } from '@/components/codes/EndedCode';
import { StatusPill } from '@/components/codes/StatusPill';
import { NextStepButtons } from '@/components/codes/NextStepButtons';
import { IconSquare } from '@/components/IconSquare';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useActiveCodes } from '@/hooks/useCodes';
import { useShownCode } from '@/hooks/useShownCode';
import type { StackProps } from '@/navigation/routes';

import { ActiveCode } from './codeView/ActiveCode';

export function CodeViewScreen({ navigation, route }: StackProps<'CodeView'>): ReactElement {
  const { t } = useTranslation();
  const { codeId } = route.params;
  const { read, status, isNews, refusal } = useShownCode(codeId);
  const codes = useActiveCodes().data ?? [];
  const index = codes.findIndex(({ id }) => id === codeId);
  const next = codes.find(({ id }) => id !== codeId);
  const category = read.data?.category;

  const show = (id: string): void => navigation.setParams({ codeId: id });

  function step(by: 1 | -1): void {
    const neighbour = codes.at((index + by) % codes.length);
    if (neighbour) show(neighbour.id);
  }
  const onStep = index >= 0 && next ? step : undefined;

  const footer =
    status === 'active'
      ? onStep && <CodePager codes={codes} index={index} onStep={onStep} />
      : status && (
          <NextStepButtons
            next={next}
            onNext={show}
            onNew={() => navigation.replace('NewCode')}
            onDone={navigation.goBack}
          />
        );

  return (
    <Screen
      title={category ? t(`categories.${category}.name`) : t('codes.title')}
      emblem={category && <IconSquare category={category} size={40} />}
      aside={status && <StatusPill status={status} />}
      onBack={navigation.goBack}
      background={palette.card}
      footer={footer}
    >
      <Loaded read={read}>
        {(code) =>
          status === 'active' ? (
            <ActiveCode code={code} refusal={refusal} isCutOff={read.failure !== undefined} onStep={onStep} />
          ) : (
            <EndedCode code={code} refusal={refusal} isNews={isNews} />
          )
        }
      </Loaded>
    </Screen>
  );
}
