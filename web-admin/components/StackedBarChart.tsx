import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { Bar, BarChart, CartesianGrid, Legend, Tooltip, XAxis, YAxis } from 'recharts';

import { useDayFormat } from '../hooks/useDayFormat';
import { formatNumber } from '../locales/formats';

const axis = { tick: { fill: palette.hint, fontSize: 13 }, tickLine: false, axisLine: false };

interface Props {
  title: string;
  /** One bar per row, which stacks the `series`. */
  rows: { day: string }[];
  series: { key: string; name: string; colour: string }[];
  height: number;
}

export function StackedBarChart({ title, rows, series, height }: Props): ReactElement {
  const dayName = useDayFormat({ day: 'numeric', month: 'short' });
  return (
    <section className="card stack">
      <h2>{title}</h2>
      <BarChart data={rows} responsive width="100%" height={height} aria-label={title}>
        <CartesianGrid vertical={false} stroke={palette.border} />
        <XAxis dataKey="day" tickFormatter={dayName} interval="equidistantPreserveStart" minTickGap={12} {...axis} />
        <YAxis allowDecimals={false} width="auto" tickFormatter={(count) => formatNumber(count)} {...axis} />
        <Tooltip cursor={{ fill: palette.well }} labelFormatter={(day) => dayName(String(day))} />
        <Legend iconType="circle" itemSorter={null} />
        {series.map(({ key, name, colour }) => (
          <Bar
            key={key}
            dataKey={key}
            name={name}
            stackId="day"
            fill={colour}
            stroke={palette.card}
            maxBarSize={44}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
    </section>
  );
}
