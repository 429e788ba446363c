import { categories, type Tone, tones } from '@recycling/contract';
import { adminCalls, type Dashboard, dashboardRules } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { MdHome, MdRecycling, MdShowChart, MdWarningAmber } from 'react-icons/md';

import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { BinStatusPill } from '../components/Pill';
import { NameAndDetail, Table } from '../components/Table';
import { WeeklyChart } from '../components/WeeklyChart';
import { useRead } from '../hooks/useCalls';
import { useCityTime } from '../hooks/useStaff';

const grouped = (count: number): string => count.toLocaleString('en');
const totalOf = (weeks: Dashboard['weeks']): number =>
  weeks.flatMap((week) => categories.map((category) => week[category])).reduce((sum, count) => sum + count, 0);

function Figure(props: { label: string; value: number; note: string; tone: Tone; Icon: IconType }): ReactElement {
  const { label, value, note, tone, Icon } = props;
  return (
    <div className="card figure" role="group" aria-label={label}>
      <Icon aria-hidden style={{ color: tone.ink, background: tone.tint }} />
      <p>
        {label} <strong>{grouped(value)}</strong> <small>{note}</small>
      </p>
    </div>
  );
}

function Figures({ weeks, households, binsInService, binsInTrouble }: Dashboard): ReactElement {
  const lastWeek = `${grouped(totalOf(weeks.slice(-2, -1)))} last week`;
  const active = `of ${grouped(households.all)}, in ${dashboardRules.activeWeeks} weeks`;
  const inService = `of ${grouped(binsInService)} in service`;
  return (
    <div className="figures">
      <Figure
        label="Disposals this week"
        value={totalOf(weeks.slice(-1))}
        note={lastWeek}
        tone={tones.good}
        Icon={MdRecycling}
      />
      <Figure
        label={`In ${weeks.length} weeks`}
        value={totalOf(weeks)}
        note="this one included"
        tone={tones.good}
        Icon={MdShowChart}
      />
      <Figure label="Active households" value={households.active} note={active} tone={tones.info} Icon={MdHome} />
      <Figure
        label="Bins to visit"
        value={binsInTrouble.length}
        note={inService}
        tone={tones.warning}
        Icon={MdWarningAmber}
      />
    </div>
  );
}

export function DashboardPage(): ReactElement {
  const cityTime = useCityTime();
  return (
    <Page title="Dashboard" hint="Only disposals that a bin has confirmed are counted.">
      <Loaded read={useRead(adminCalls.readDashboard, {})}>
        {(dashboard) => (
          <>
            <Figures {...dashboard} />
            <WeeklyChart weeks={dashboard.weeks} />
            <div className="halves">
              <section className="stack">
                <h2>Bins that are full, silent or offline</h2>
                <Table
                  label="Bins to visit"
                  rows={dashboard.binsInTrouble}
                  rowsAtATime={10}
                  columns={{
                    Bin: ({ name, address }) => <NameAndDetail name={name} detail={address} />,
                    Status: (bin) => <BinStatusPill bin={bin} />,
                    'Last heard': ({ lastSeenAt }) => (lastSeenAt ? cityTime(lastSeenAt) : 'Never'),
                  }}
                  empty="No bin needs a visit."
                />
              </section>
            </div>
          </>
        )}
      </Loaded>
    </Page>
  );
}
