import type { ManagedResident } from '@recycling/contract/admin';

import type { ResidentRow } from '../../models/admin/residents';
import { isoTime } from '../../rules/time';

export function residentView({ id, email, displayName, createdAt, signIns }: ResidentRow): ManagedResident {
  return { id, email, displayName, signIns, createdAt: isoTime(createdAt) };
}
