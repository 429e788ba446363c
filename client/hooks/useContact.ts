import { cityQuery } from '@/services/cityService';
import { withContact } from '@/services/contact';

import { useRead } from './useRead';

/** Adds the city's phone number and address to a text that says to ask it. It needs no sign-in. */
export function useContact(): (text: string) => string {
  const contact = useRead(cityQuery).data?.contact;
  return (text) => withContact(text, contact);
}
