import { type Call, type CallReply, type CallRequest, palette, parseReply, toHttpRequest } from '@recycling/contract';

export function applyPalette(): void {
  for (const [name, colour] of Object.entries(palette)) document.body.style.setProperty(`--${name}`, colour);
}

export function byId<Element extends HTMLElement = HTMLElement>(id: string): Element {
  return document.getElementById(id) as Element;
}

/** Leaves an unchanged list alone, so that a choice or a selection in it survives. */
export function updateList(list: HTMLElement, items: HTMLElement[]): void {
  const text = (elements: Iterable<Element>): string => [...elements].map(({ textContent }) => textContent).join();
  if (text(list.children) !== text(items)) list.replaceChildren(...items);
}

export async function callDemo<C extends Call>(call: C, request: CallRequest<C>): Promise<CallReply<C>> {
  const { method, url, data } = toHttpRequest(call, request);
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(`/demo${url}`, { method: method.toUpperCase(), headers, body: JSON.stringify(data) });
  if (!response.ok) throw new Error(await response.text());
  return parseReply(call, call.reply && (await response.json()));
}
