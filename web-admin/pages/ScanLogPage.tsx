import { tones } from '@recycling/contract';
import { adminCalls, fewestSearchDigits, type LoggedScan, type ScanSearch } from '@recycling/contract/admin';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useSearchParams } from 'react-router';

import { ask } from '../api/http';
import { Options } from '../components/form/fields';
import { Labelled } from '../components/form/Labelled';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { CategoryPill, Pill } from '../components/Pill';
import { NameAndDetail, Table } from '../components/Table';
import { useRead } from '../hooks/useCalls';
import { useCityTime } from '../hooks/useStaff';

const resultNames = {
  ok: 'Accepted',
  already_used: 'Already used',
  expired: 'Expired or cancelled',
  category_mismatch: 'Wrong category',
  unknown_token: 'Unknown code',
};

function outcomeOf({ kind, result }: LoggedScan): ReactElement {
  if (result !== 'ok') return <Pill tone={tones.danger}>{resultNames[result]}</Pill>;
  return kind === 'disposal' ? <Pill tone={tones.good}>Counted</Pill> : <Pill tone={tones.info}>Check passed</Pill>;
}

function Results({ search }: { search: ScanSearch }): ReactElement {
  const cityTime = useCityTime();
  const log = useInfiniteQuery({
    queryKey: [adminCalls.searchScans.path, search],
    queryFn: ({ pageParam }) => ask(adminCalls.searchScans, { body: { ...search, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });

  return (
    <Loaded read={log}>
      {({ pages }) => (
        <>
          {search.digits && (
            <Table
              label="Codes"
              rows={pages[0]?.codes ?? []}
              columns={{
                'Code of': ({ household }) => household,
                Category: ({ category }) => <CategoryPill category={category} />,
                Status: ({ status }) => <Pill tone={status === 'used' ? tones.good : tones.neutral}>{status}</Pill>,
                Made: ({ createdAt }) => cityTime(createdAt),
                'Good until': ({ expiresAt }) => cityTime(expiresAt),
              }}
              empty="No code begins with these digits. Ask for them again."
            />
          )}
          <Table
            label="Scans"
            rows={pages.flatMap(({ items }) => items)}
            rowsAtATime={Infinity}
            columns={{
              Time: ({ at }) => cityTime(at),
              Bin: ({ binName, binId }) => <NameAndDetail name={binName} detail={binId} />,
              Step: ({ kind }) => (kind === 'check' ? 'Code shown' : 'Bag in'),
              Result: outcomeOf,
              Category: ({ category }) => category && <CategoryPill category={category} />,
              Household: ({ household }) => household,
            }}
            empty="No bin has reported such a scan in the last 90 days."
          />
          {log.hasNextPage && (
            <button type="button" className="more" disabled={log.isFetching} onClick={() => log.fetchNextPage()}>
              Show older
            </button>
          )}
        </>
      )}
    </Loaded>
  );
}

export function ScanLogPage(): ReactElement {
  const [parameters] = useSearchParams();
  const [binId, setBinId] = useState(parameters.get('bin'));
  const [result, setResult] = useState<ScanSearch['result']>(null);
  const [typed, setTyped] = useState('');
  const bins = useRead(adminCalls.listAllBins, {}).data?.items ?? [];
  const binNames = Object.fromEntries(bins.map(({ id, name }) => [id, `${name} (${id})`]));
  const { data: digits, error } = adminCalls.searchScans.body.shape.digits.safeParse(typed.trim() || null);

  return (
    <Page title="Scan log" hint="What each bin was told. A bag counts only once the bin reports it in.">
      <div className="card pair" role="search">
        <Labelled label="Code" hint={`The first ${fewestSearchDigits} or more digits under the QR code`}>
          {(control) => (
            <input
              inputMode="numeric"
              autoComplete="off"
              {...control}
              onChange={({ target }) => setTyped(target.value)}
            />
          )}
        </Labelled>
        <Labelled label="Bin">
          {(control) => (
            <select {...control} value={binId ?? ''} onChange={({ target }) => setBinId(target.value || null)}>
              <option value="">Any bin</option>
              <Options names={binNames} />
            </select>
          )}
        </Labelled>
        <Labelled label="Result">
          {(control) => (
            <select {...control} onChange={({ target }) => setResult((target.value || null) as ScanSearch['result'])}>
              <Options names={{ '': 'Any result', ...resultNames }} />
            </select>
          )}
        </Labelled>
      </div>
      {error ? (
        <p className="card empty">The code {error.issues[0]?.message}.</p>
      ) : (
        <Results search={{ binId, result, digits }} />
      )}
    </Page>
  );
}
