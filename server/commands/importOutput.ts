import type { ImportReport } from '@recycling/contract';
import { SingleBar } from 'cli-progress';

import type { OnProgress } from '../imports/kind';

/** On standard error, and only where that is a terminal. */
export function progressBar(): { show: OnProgress; clear(): void } {
  const bar = new SingleBar({ format: '{stage} {bar} {percentage}%', clearOnComplete: true, linewrap: true });
  return {
    show(stage, done, total) {
      if (!process.stderr.isTTY) return;
      if (!bar.isActive) bar.start(1, 0, { stage });
      bar.update(done / total, { stage });
    },
    clear: () => bar.stop(),
  };
}

const count = (number: number): string => number.toLocaleString('en');
const more = (total: number, shown: number): string[] => (total > shown ? [`… and ${count(total - shown)} more.`] : []);

function describeChange({ action, id, label, fields }: ImportReport['changes'][number], showsIds: boolean): string {
  const details = fields.map(({ name, from, to }) => `\n    ${name}: ${JSON.stringify(from)} → ${JSON.stringify(to)}`);
  return `${action === 'add' ? '+' : '~'} ${showsIds ? `${id}  ` : ''}${label}${details.join('')}`;
}

export function describeImport({ outcome, counts, changes, badRows, notes }: ImportReport, showsIds: boolean): string {
  const { added, changed, unchanged, bad } = counts;
  const faults = [...badRows.map(({ line, message }) => `Line ${line}: ${message}.`), ...more(bad, badRows.length)];
  if (outcome === 'stopped') {
    const good = added + changed + unchanged;
    const remedy = good > 0 ? ` Mend the file, or add --skip-bad-rows to import the other ${count(good)}.` : '';
    const verdict = `${count(bad)} ${bad === 1 ? 'row' : 'rows'} cannot be used, so nothing was written.${remedy}`;
    return [...notes, verdict, ...faults].join('\n');
  }
  const totals = `${count(added)} new, ${count(changed)} changed, ${count(unchanged)} unchanged`;
  const summary = bad > 0 ? `${totals}, ${count(bad)} skipped.` : `${totals}.`;
  return [
    ...changes.map((change) => describeChange(change, showsIds)),
    ...more(added + changed, changes.length),
    ...notes,
    ...faults,
    outcome === 'applied' ? `Imported: ${summary}` : `Preview: ${summary} Nothing was written: add --apply for that.`,
  ].join('\n');
}
