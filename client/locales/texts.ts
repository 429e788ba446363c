import type { Language } from '@recycling/contract';

import { en } from './en';
import { sr } from './sr';

export const texts: Record<Language, typeof en> = { en, sr };
