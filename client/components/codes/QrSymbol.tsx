import { create } from 'qrcode';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { qrFormat } from '@/constants/qr';

interface Props {
  text: string;
  /** The side of the square available to it. */
  room: number;
  /** What a screen reader calls it. */
  label?: string;
}

/** Black on white, as large as whole pixels allow. */
export const QrSymbol = memo(function QrSymbol({ text, room, label }: Props): ReactElement {
  const { errorCorrectionLevel, margin } = qrFormat;
  // Every mask gives the same size, and naming one skips the search for the best.
  const modules = create(text, { errorCorrectionLevel, maskPattern: 0 }).modules.size;
  const withMargin = modules + 2 * margin;
  const side = Math.floor(room / withMargin) * withMargin;
  return (
    <View {...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}>
      <QRCode value={text} ecl={errorCorrectionLevel} size={side} quietZone={(margin * side) / modules} />
    </View>
  );
});
