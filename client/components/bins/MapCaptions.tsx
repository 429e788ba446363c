import { palette } from '@recycling/contract';
import type { CSSProperties, ReactElement } from 'react';

import { space } from '@/constants/theme';
import { formatDistance } from '@/locales/formats';

const longestBar = 100;
const roundMetres = [10, 100, 1000, 10_000].flatMap((power) => [power, 2 * power, 5 * power]);

/** The web map's scale, in the app's script, and the attribution of its tiles. */
export function MapCaptions({ metresPerPixel, credit }: { metresPerPixel: number; credit?: string }): ReactElement {
  const metres = roundMetres.filter((round) => round <= longestBar * metresPerPixel).at(-1) ?? 10;
  return (
    <>
      <div data-over-map aria-hidden style={{ ...scale, width: metres / metresPerPixel }}>
        {formatDistance(metres)}
      </div>
      {credit && (
        <div data-over-map style={{ ...caption, top: 0, right: 0, padding: '2px 14px 2px 6px' }}>
          {credit}
        </div>
      )}
    </>
  );
}

const caption: CSSProperties = {
  position: 'absolute',
  font: '11px/15px system-ui, sans-serif',
  color: palette.text,
  background: `${palette.card}D9`,
  pointerEvents: 'none',
};
const scale: CSSProperties = {
  ...caption,
  left: space.gap,
  bottom: space.gap,
  textAlign: 'center',
  whiteSpace: 'nowrap',
  borderBottom: `2px solid ${palette.hintOnWell}`,
};
