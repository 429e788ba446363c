import { categories, categoryTones, palette } from '@recycling/contract';
import type { Dashboard } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';

import { categoryNames } from '../locales/formats';

const title = 'Disposals by week and category';
const axis = { tick: { fill: palette.hint, fontSize: 13 }, tickLine: false, axisLine: false };

export function WeeklyChart({ weeks }: { weeks: Dashboard['weeks'] }): ReactElement {
  return (
    <section className="card stack">
      <h2>{title}</h2>
      <BarChart data={weeks} responsive width="100%" height={280} aria-label={title}>
        <CartesianGrid vertical={false} stroke={palette.border} />
        <XAxis dataKey="week" tickFormatter={(week: string) => week.slice(-3)} {...axis} />
        <YAxis allowDecimals={false} width="auto" {...axis} />
        <Tooltip cursor={{ fill: palette.well }} />
        <Legend iconType="circle" itemSorter={null} />
        {categories.map((category) => (
          <Bar
            key={category}
            dataKey={category}
            name={categoryNames()[category]}
            stackId="week"
            fill={categoryTones[category].ink}
            stroke={palette.card}
            maxBarSize={44}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
    </section>
  );
}
