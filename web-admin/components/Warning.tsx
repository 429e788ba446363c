import { tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { MdWarningAmber } from 'react-icons/md';

export function Warning({ children }: { children: string }): ReactElement {
  return (
    <div className="to-do" style={{ color: tones.warning.ink, background: tones.warning.tint }}>
      <MdWarningAmber aria-hidden />
      <p>{children}</p>
    </div>
  );
}
