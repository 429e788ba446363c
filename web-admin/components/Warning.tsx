import { tones } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { MdWarningAmber } from 'react-icons/md';

export function Warning({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <div className="warning" style={{ color: tones.warning.ink, background: tones.warning.tint }}>
      <MdWarningAmber aria-hidden />
      <p>{text}</p>
      {children}
    </div>
  );
}
