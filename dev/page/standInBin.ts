import { type Tone, tones } from '@recycling/contract';

import { demoCalls, type DemoState } from '../demoCalls';
import { callDemo, updateList, byId } from './dom';
import { scanCamera, scanPhone, scanPicture } from './scanner';

const verdicts: Record<string, [string, Tone]> = {
  ok: ['The bag is in, and the points are credited', tones.good],
  no_bag: ['The flap opened, but with no bag there are no points', tones.info],
  held: ['The bag is in. The bin reports it when its connection is back', tones.warning],
  already_used: ['Refused: this code has been used', tones.danger],
  expired: ['Refused: this code has expired or was cancelled', tones.danger],
  category_mismatch: ['Refused: this bin does not take that category', tones.danger],
  full: ['The flap stays shut: this bin is marked full', tones.warning],
  unknown_token: ['Refused: that is not one of our codes', tones.danger],
  unavailable: ['Refused: with no connection, the bin cannot tell what this is for', tones.danger],
};

function show(verdict: string, tone: Tone): void {
  byId('verdict').textContent = verdict;
  byId('reply').style.cssText = `--ink: ${tone.ink}; --tint: ${tone.tint}`;
}

export function showBinState({ bins, heldBags, isConnected, exchange, timeZone }: DemoState): void {
  updateList(
    byId('bin'),
    bins.map(({ id, name, categories }) => new Option(`${name}: ${categories.join(', ')}`, id)),
  );
  const connection = byId<HTMLInputElement>('connection');
  if (document.activeElement !== connection) connection.checked = isConnected;
  byId('exchange').textContent = exchange.join('\n');
  byId('held').hidden = isConnected && heldBags.length === 0;
  byId('held-count').textContent = `Bags that wait in the bin: ${heldBags.length}`;
  updateList(
    byId('held-bags'),
    heldBags.map(({ binId, category, depositedAt }) => {
      const clock = { timeZone, weekday: 'long', hour: '2-digit', minute: '2-digit' } as const;
      const since = depositedAt && new Date(depositedAt).toLocaleString('en-GB', clock);
      const facts = [category, bins.find(({ id }) => id === binId)?.name, since];
      return Object.assign(document.createElement('li'), { textContent: facts.filter(Boolean).join(' · ') });
    }),
  );
}

async function present(token: string): Promise<void> {
  const { outcome } = await callDemo(demoCalls.showCode, {
    params: { id: byId<HTMLSelectElement>('bin').value },
    body: {
      token,
      bagGoesIn: byId<HTMLInputElement>('bag').checked,
      weightGrams: byId<HTMLInputElement>('weight').valueAsNumber,
    },
  });
  const [verdict, tone] = verdicts[outcome] ?? ['Refused', tones.danger];
  show(verdict, tone);
}

/** `refresh` fetches what has changed. */
export function runStandInBin(refresh: () => Promise<void>): void {
  async function scan(reading: Promise<string | undefined>, whenBlank: string): Promise<void> {
    show('Scanning…', tones.neutral);
    try {
      const token = await reading;
      if (token) await present(token);
      else show(whenBlank, tones.warning);
    } catch (error) {
      show(`The scan failed: ${(error as Error).message}`, tones.danger);
    }
    await refresh();
  }

  const connection = byId<HTMLInputElement>('connection');
  connection.onchange = async () => {
    const isConnected = connection.checked;
    await callDemo(demoCalls.connectBins, { body: { isConnected } }).finally(refresh);
    show(
      isConnected ? 'Connected: the bin reports the bags that it holds' : 'Cut off: the bin decides by itself',
      tones.neutral,
    );
  };

  byId('scan-phone').onclick = async ({ detail: clicks }) => {
    // A double click counts as one scan, like a scanner's repeated reads.
    if (clicks <= 1) await scan(scanPhone(byId('phone')), 'The phone shows no QR code. Open an active code.');
  };

  const picture = byId<HTMLInputElement>('picture');
  picture.onchange = async () => {
    const [file] = picture.files ?? [];
    if (file) await scan(scanPicture(file), 'No QR code was found in that picture.');
    picture.value = '';
  };

  const cameraButton = byId('scan-camera');
  let watching: AbortController | undefined;
  cameraButton.onclick = async () => {
    if (watching) return watching.abort();
    watching = new AbortController();
    cameraButton.ariaPressed = 'true';
    await scan(scanCamera(byId('camera'), watching.signal), 'The camera is off.');
    cameraButton.ariaPressed = 'false';
    watching = undefined;
  };

  const typed = byId<HTMLInputElement>('token');
  byId('hand-scanner').onsubmit = (event) => {
    event.preventDefault();
    // The app shows the digits in groups, and a keypad has no space.
    void scan(
      Promise.resolve(typed.value.replace(/\s/g, '')),
      'Type the code’s digits, which the app shows under “Digits for a keypad”.',
    );
    typed.select();
  };
}
