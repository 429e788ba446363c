import type { CityContact } from '@recycling/contract';
import { t } from 'i18next';

import { cityQuery } from './city';
import { queryClient } from './queryClient';

const knownContact = (): CityContact | undefined =>
  queryClient.getQueryData<{ contact?: CityContact }>(cityQuery.queryKey)?.contact;

/** A text that says to ask the city, followed by the ways to reach it. A screen uses `useContact`. */
export function withContact(text: string, contact = knownContact()): string {
  const ways = [contact?.phone, contact?.email].filter(Boolean).join(', ');
  return ways ? `${text}\n${t('errors.contact', { ways })}` : text;
}
