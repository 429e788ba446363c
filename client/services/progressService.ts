import { calls } from '@recycling/contract';

import { send } from '@/api/http';

import { cachedQuery } from './cachedQuery';

export const bandQuery = cachedQuery(['household', 'band'], calls.readBand.reply, () => send(calls.readBand, {}));
