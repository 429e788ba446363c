import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { PausedPill } from './Pill';

interface Named {
  id: string;
  name: string;
}

/** Tells two households with one name apart. The end of an id is random. */
export const shortReference = (householdId: string): string => `#${householdId.slice(-6)}`;

export function HouseholdLink({ id, name, pausedAt }: Named & { pausedAt?: string | null }): ReactElement {
  return (
    <>
      <Link className="record-link" to={`/households/${id}`}>
        {name} <small>{shortReference(id)}</small>
      </Link>{' '}
      {pausedAt && <PausedPill />}
    </>
  );
}

// In the query, since a bin's id may hold a dot or a slash.
export function BinLink({ id, name }: Named): ReactElement {
  return (
    <Link className="record-link" to={`/bins/one?${new URLSearchParams({ id })}`}>
      {name}
    </Link>
  );
}
