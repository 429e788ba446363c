import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodePager } from '@/components/codes/CodePager';
import { StatusPill } from '@/components/codes/CodeRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconSquare } from '@/components/IconSquare';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { TapGuard } from '@/components/TapGuard';
import { space } from '@/constants/theme';
import { useCodeFlow } from '@/hooks/useCodeFlow';
import type { StackProps } from '@/navigation/routes';
import { codesAhead, visitCodes } from '@/rules/codeFlow';
import { isScannable } from '@/rules/codes';
import { setMark } from '@/services/codes';

import { ActiveCode } from './ActiveCode';
import { EndedCode, TripSummary } from './EndedCode';

/** Renders the current step of `rules/codeFlow.ts`. */
export function CodeViewScreen({ navigation, route: { params } }: StackProps<'CodeView'>): ReactElement {
  const { t } = useTranslation();
  const { flow, dispatch, codes, shown, hasSignal } = useCodeFlow(params.codeId, params.chosenIds);
  const { data: code } = shown;
  const ahead = codesAhead(flow, codes);
  const [next, previous] = [ahead.at(0), ahead.at(-1)];
  const bags = visitCodes(flow, codes);
  const show = (codeId: string): void => dispatch({ type: 'leave', to: { codeId } });
  const frame = { onBack: navigation.goBack, background: palette.card };

  if (flow.step === 'summary') {
    const footer = (
      <TapGuard key="summary">
        <Button label={t('codes.done')} onPress={navigation.goBack} />
      </TapGuard>
    );
    return (
      <Screen key="summary" {...frame} title={t('trip.summary')} footer={footer}>
        <TapGuard style={styles.middle}>
          <TripSummary codes={bags} onOpen={show} />
        </TapGuard>
      </Screen>
    );
  }

  const heading = {
    ...frame,
    title: code ? t(`categories.${code.category}.name`) : t('codes.title'),
    emblem: code && <IconSquare category={code.category} size={40} />,
    aside: code && <StatusPill code={code} />,
  };

  if (code && isScannable(code)) {
    const onStep = next && previous && ((step: 1 | -1): void => show((step === 1 ? next : previous).id));
    const answer = (isIn: boolean): void => {
      if (isIn) setMark(code.id, 'bagIn');
      dispatch({ type: 'answer' });
      if (flow.leavingFor && 'exit' in flow.leavingFor) navigation.dispatch(flow.leavingFor.exit);
    };
    return (
      <ScreenFrame {...heading}>
        <ActiveCode
          code={code}
          hasSignal={hasSignal}
          offersMark={flow.offersMark}
          pager={codes.length > 1 && <CodePager codes={codes} shown={code} onStep={onStep} />}
          onStep={onStep}
          onOpenBin={(binId) => navigation.popTo('Tabs', { screen: 'BinMap', params: { binId } })}
        />
        {flow.leavingFor && (
          <ConfirmDialog
            title={t('codes.askTitle')}
            message={t('codes.askMessage')}
            confirmLabel={t('codes.askYes')}
            dismissLabel={t('codes.askNo')}
            onConfirm={() => answer(true)}
            onDismiss={() => answer(false)}
          />
        )}
      </ScreenFrame>
    );
  }

  const finish = bags.length > 1 ? () => dispatch({ type: 'summarize' }) : navigation.goBack;
  const footer = code && (
    <>
      {flow.step === 'movingOn' && (
        <AppText variant="hint" centered>
          {t(next ? 'trip.nextSoon' : 'trip.summarySoon')}
        </AppText>
      )}
      <TapGuard style={styles.buttons}>
        {next ? (
          <Button
            label={t('codes.nextIs', { category: t(`categories.${next.category}.name`) })}
            onPress={() => show(next.id)}
          />
        ) : (
          bags.length < 2 && (
            <Button look="link" icon="add" label={t('codes.new')} onPress={() => navigation.replace('NewCode')} />
          )
        )}
        <Button look={next ? 'link' : 'primary'} label={t('codes.done')} onPress={finish} />
      </TapGuard>
    </>
  );
  return (
    <Screen {...heading} footer={footer}>
      <QueryBoundary read={shown}>
        {(ended) => (
          <TapGuard style={styles.middle}>
            <EndedCode code={ended} isNews={flow.offeredIds.includes(ended.id)} />
          </TapGuard>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.gap },
  buttons: { gap: space.tiny },
});
