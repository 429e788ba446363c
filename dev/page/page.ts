import { demoCalls, type DemoState } from '../demoCalls';
import { applyPalette, callDemo, updateList, byId } from './dom';
import { runStandInBin, showBinState } from './standInBin';

const pollEveryMs = 1000;
const lettersShown = 4;

function showState({ now, timeZone, letters }: DemoState): void {
  byId('time').textContent = new Date(now).toLocaleString('en-GB', { timeZone, dateStyle: 'full', timeStyle: 'short' });
  byId('no-mail').hidden = letters.length > 0;
  updateList(
    byId('letters'),
    letters.slice(0, lettersShown).map(({ to, passcode }) => {
      const item = document.createElement('li');
      item.append(`${to} `, Object.assign(document.createElement('strong'), { textContent: passcode }));
      return item;
    }),
  );
}

async function refresh(): Promise<void> {
  const state = await callDemo(demoCalls.readDemo, {}).catch(() => undefined);
  Object.assign(byId('trouble'), { hidden: Boolean(state), textContent: 'The demo has stopped. Start it again.' });
  if (!state) return;
  showState(state);
  showBinState(state);
}

applyPalette();

for (const button of document.querySelectorAll<HTMLElement>('[data-hours]')) {
  button.onclick = () =>
    callDemo(demoCalls.advanceClock, { body: { hours: Number(button.dataset.hours) } }).finally(refresh);
}

runStandInBin(refresh);
void refresh();
setInterval(() => void refresh(), pollEveryMs);
