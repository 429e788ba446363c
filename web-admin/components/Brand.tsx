import type { ReactElement } from 'react';
import { MdRecycling } from 'react-icons/md';

export function Brand(): ReactElement {
  return (
    <p className="brand">
      <MdRecycling aria-hidden /> Recycling Rewards
    </p>
  );
}
