import { palette, tones } from '@recycling/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BinProblemButton } from '@/components/bins/BinProblemButton';
import { Button } from '@/components/Button';
import { CodePrompt } from '@/components/codes/CodePrompt';
import { QrSymbol } from '@/components/codes/QrSymbol';
import { Swipeable } from '@/components/codes/Swipeable';
import { Deferred } from '@/components/Deferred';
import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { TapGuard } from '@/components/TapGuard';
import { pageColumn, space } from '@/constants/theme';
import { useCountdown } from '@/hooks/useCodes';
import { useNearestBin } from '@/hooks/useNearestBin';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import { formatDistance, formatMoment, splitIntoGroups } from '@/locales/formats';
import { type Code, findRejection } from '@/rules/codes';
import { setMark } from '@/services/codes';

import { CancelCodeDialog } from './CancelCodeDialog';
import { ClearMarkButton } from './ClearMarkButton';

const maxQrSide = 400;

interface Props {
  code: Code;
  hasSignal: boolean;
  offersMark: boolean;
  pager: ReactNode;
  onStep: ((step: 1 | -1) => void) | undefined;
  onOpenBin: (binId: string) => void;
}

function Digits({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const groups = splitIntoGroups(token);
  // A phone's screen reader would say each group as a number in the thousands.
  const spoken = Platform.OS === 'web' ? undefined : groups.map((group) => [...group].join(' ')).join(', ');
  return isShown ? (
    <AppText variant="section" centered aria-label={spoken} style={styles.digits}>
      {`${groups.slice(0, 4).join(' ')}\n${groups.slice(4).join(' ')}`}
    </AppText>
  ) : (
    <Row
      title={t('codes.showDigits')}
      leading={<IconSquare icon="keypad" tone={tones.neutral} size={36} />}
      onPress={() => setIsShown(true)}
    />
  );
}

/** Grey, and with a clock, since this is not the step that earns points. */
function MarkButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TapGuard style={styles.mark}>
      <Button look="secondary" icon="time-outline" label={t('codes.bagIsIn')} onPress={() => setMark(id, 'bagIn')} />
      <AppText variant="hint" centered>
        {t('codes.bagIsInHint')}
      </AppText>
    </TapGuard>
  );
}

function Details({ code, hasSignal, offersMark, pager, onOpenBin }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, category, passedAt } = code;
  const rejection = findRejection(code);
  const advice = useNearestBin(category, rejection?.binId);
  const countdown = useCountdown(code);
  const isTall = useScreenHeight() === 'tall';
  const [isCancelling, setIsCancelling] = useState(false);
  const { bin, metres, isFromCentre } = advice ?? {};
  const pin = <IconSquare icon="location" tone={tones.neutral} size={36} />;

  return (
    <>
      <ScrollView
        // A bin's answer comes at the top, however far the rest was scrolled.
        key={`${passedAt !== null} ${rejection?.binId}`}
        // A keyboard can scroll only what it can focus.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={styles.column}
      >
        <CodePrompt code={code} hasSignal={hasSignal} otherBin={bin?.name} />
        {offersMark && !isTall && <MarkButton id={id} />}
        {pager}
        {/* Outside the `TapGuard`, whose changing key would close this button's dialog. */}
        <BinProblemButton category={category} />
        <TapGuard key={String(offersMark)} style={styles.rows}>
          {passedAt && <ClearMarkButton id={id} mark="bagIn" label={t('codes.bagDidNotGoIn')} />}
          {code.printed && <ClearMarkButton id={id} mark="printed" label={t('codes.notOnPaper')} />}
          <RowGroup>
            <Row
              title={countdown}
              hint={t('codes.validUntil', { moment: formatMoment(code.expiresAt) })}
              leading={<IconSquare icon="time" tone={tones.neutral} size={36} />}
            />
            {bin && (
              <Row
                title={metres === undefined ? bin.name : `${bin.name} · ${formatDistance(metres)}`}
                hint={[t(isFromCentre ? 'codes.nearestToCentre' : 'codes.nearest'), bin.address]
                  .filter(Boolean)
                  .join(' · ')}
                leading={pin}
                onPress={() => onOpenBin(bin.id)}
              />
            )}
            {advice && !bin && (
              <Row title={t('codes.noBin', { object: t(`categories.${category}.object`) })} leading={pin} />
            )}
            <Digits token={code.token} />
          </RowGroup>
          <Button look="dangerLink" label={t('codes.cancel')} onPress={() => setIsCancelling(true)} />
        </TapGuard>
      </ScrollView>
      {offersMark && isTall && (
        <View style={styles.foot}>
          <MarkButton id={id} />
        </View>
      )}
      {isCancelling && <CancelCodeDialog code={code} onClose={() => setIsCancelling(false)} />}
    </>
  );
}

/** The QR code, which never moves, above the content that scrolls. */
export function ActiveCode(props: Props): ReactElement {
  const { t } = useTranslation();
  const { token, category } = props.code;
  const { width, height } = useWindowDimensions();
  // Its white border may reach into the gutters of the white page.
  const room = Math.min(width - 2 * space.small, Math.max(height * 0.47, 200), maxQrSide);
  return (
    <>
      <View style={styles.stage}>
        <Swipeable onSwipe={props.onStep}>
          <QrSymbol text={token} room={room} label={t('codes.qr', { object: t(`categories.${category}.object`) })} />
        </Swipeable>
      </View>
      <Deferred>
        <Details key={props.code.id} {...props} />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', overflow: 'hidden' },
  column: { ...pageColumn, gap: space.gap, paddingBottom: space.gap },
  rows: { gap: space.small },
  mark: { gap: space.tiny },
  foot: { ...pageColumn, paddingVertical: space.gap, borderTopWidth: 1, borderTopColor: palette.border },
  digits: { padding: space.gap, fontVariant: ['tabular-nums'], fontWeight: '600', letterSpacing: 1 },
});
