import type { Tone } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface Props {
  label: string;
  value: string;
  note?: ReactNode;
  tone: Tone;
  Icon: IconType;
}

export function StatCard({ label, value, note, tone, Icon }: Props): ReactElement {
  return (
    <div className="card stat" role="group" aria-label={label}>
      <Icon aria-hidden style={{ color: tone.ink, background: tone.tint }} />
      <p>
        {label} <strong>{value}</strong> {note && <small>{note}</small>}
      </p>
    </div>
  );
}
