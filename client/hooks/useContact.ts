import { cityQuery } from '@/services/city';
import { withContact } from '@/services/contact';

import { useApiQuery } from './useApiQuery';

/** Adds the city's phone number and address to a text that says to ask it. It needs no sign-in. */
export function useContact(): (text: string) => string {
  const contact = useApiQuery(cityQuery).data?.contact;
  return (text) => withContact(text, contact);
}
