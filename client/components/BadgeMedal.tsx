import { type Badge, tones } from '@recycling/contract';
import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';

const icons = new Map<string, IconName>([
  ['sprout', 'leaf'],
  ['recycle', 'sync'],
  ['shape', 'shapes'],
  ['fire', 'flame'],
]);

/** A badge's picture. One that the app does not know gets a ribbon. */
export function BadgeMedal({ badge }: { badge: Badge }): ReactElement {
  return <IconSquare icon={icons.get(badge.icon) ?? 'ribbon'} tone={tones.warning} />;
}
