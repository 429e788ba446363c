import { renderServiceCard } from '@recycling/contract/serviceCard';

import { demoCalls } from '../demoCalls';
import { applyPalette, callDemo, byId } from './dom';

async function showNewCard(): Promise<void> {
  const { tokens, expiresAt } = await callDemo(demoCalls.makeServiceCodes, {});
  byId('card').innerHTML = renderServiceCard(tokens, {
    title: 'Recycling Rewards demo: service card',
    steps: 'Show one code to the bin and put a bag in. These codes earn no points, and work only with this demo.',
    validUntil: `Valid until ${new Date(expiresAt).toLocaleDateString('en-GB', { dateStyle: 'long' })}`,
    names: { plastic: 'Plastic', paper: 'Paper', glass: 'Glass', metal: 'Metal' },
  });
  byId('print').hidden = false;
}

applyPalette();
byId('make').onclick = () =>
  showNewCard().catch(() => (byId('card').textContent = 'The demo has stopped. Start it again.'));
byId('print').onclick = () => print();
