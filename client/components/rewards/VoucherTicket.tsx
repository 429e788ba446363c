import { groupVoucherCode, palette, type Voucher } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useVoucherStatus } from '@/hooks/useRewards';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { QrSymbol } from '../codes/QrSymbol';
import { IconSquare } from '../IconSquare';
import { Pill } from '../Pill';
import { voucherMoment, voucherTones } from './voucherLooks';

/** Fits inside the ticket on the narrowest phone. */
const qrSide = 230;

/** What a partner's cashier is shown. */
export function VoucherTicket({ voucher, deskLink }: { voucher: Voucher; deskLink: string }): ReactElement {
  const { t } = useTranslation();
  const status = useVoucherStatus(voucher);
  const tone = voucherTones[status];
  const { title, partner, partnerAddress, code } = voucher;
  return (
    <Card style={styles.ticket}>
      {status === 'issued' ? (
        <QrSymbol text={deskLink} room={qrSide} label={t('vouchers.qr')} />
      ) : (
        <IconSquare icon="ticket" tone={tone} size={64} />
      )}
      <View style={styles.words}>
        <AppText variant="title" role="heading" aria-level={2} centered>
          {title}
        </AppText>
        <AppText color={palette.hint} centered>
          {partner}
        </AppText>
        {partnerAddress !== '' && (
          <AppText color={palette.hint} centered selectable>
            {partnerAddress}
          </AppText>
        )}
      </View>
      <Pill label={t(`vouchers.status.${status}`)} tone={tone} />
      <View style={[styles.stub, { backgroundColor: tone.tint, borderColor: tone.ink }]}>
        <AppText variant="label" color={tone.ink} centered>
          {t('vouchers.code')}
        </AppText>
        <AppText
          variant="title"
          selectable
          centered
          maxFontSizeMultiplier={1}
          style={[styles.code, status !== 'issued' && styles.void]}
        >
          {groupVoucherCode(code)}
        </AppText>
      </View>
      <AppText variant="strong" centered>
        {voucherMoment(voucher, status)}
      </AppText>
      <AppText variant="hint" centered>
        {t(`vouchers.advice.${status}`, { partner })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', paddingVertical: space.section },
  words: { alignSelf: 'stretch' },
  stub: {
    alignSelf: 'stretch',
    gap: space.tiny,
    paddingVertical: space.inset,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
  // Large already, and fixed so that all ten characters keep to one line on a narrow phone.
  code: { fontSize: 28, lineHeight: 36, letterSpacing: 3, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
  void: { color: palette.hintOnWell, textDecorationLine: 'line-through' },
});
