import type { NavigationAction } from '@react-navigation/native';

import { type Code, isReady, isScannable, latestVisit } from './codes';

// Time to read the points, and to take the phone from the scanner before another code shows.
const moveOnAfterMs = 3000;
// A bin that is online responds sooner than this.
const silenceMs = 10_000;

type Destination = { codeId: string } | { exit: NavigationAction };

/** The state of the code screen, from the first QR code of a visit to a bin to its summary. */
export interface CodeFlow {
  shownId: string;
  /** `movingOn` is the pause after a bag of a trip has gone in. */
  step: 'code' | 'movingOn' | 'summary';
  /** When the step began. */
  since: number;
  /** The codes whose QR has been on this screen. */
  offeredIds: string[];
  /** Those of them whose bags have gone in. */
  bags: { id: string; at: number }[];
  /** Whether to offer the "My bag is in" button. */
  offersMark: boolean;
  /** The QR code was shown offline, so only the user knows whether its bag went in. */
  mustAsk: boolean;
  /** Set while the user is being asked that. */
  leavingFor?: Destination;
}

export type FlowAction = { type: 'tick' | 'answer' | 'summarize' } | { type: 'leave'; to: Destination };

export interface FlowEvent {
  action: FlowAction;
  /** The codes that the screen was opened with, as they stand now. */
  codes: Code[];
  now: number;
  hasSignal: boolean;
}

const show = (flow: Pick<CodeFlow, 'offeredIds' | 'bags'>, shownId: string, now: number): CodeFlow => ({
  offeredIds: flow.offeredIds,
  bags: flow.bags,
  shownId,
  step: 'code',
  since: now,
  offersMark: false,
  mustAsk: false,
});

export const startFlow = (codeId: string, now: number): CodeFlow => show({ offeredIds: [], bags: [] }, codeId, now);

/** The other ready codes, from the one after the shown code round to the one before it. */
export function codesAhead({ shownId }: CodeFlow, codes: Code[]): Code[] {
  const index = codes.findIndex(({ id }) => id === shownId);
  return [...codes.slice(index + 1), ...codes.slice(0, Math.max(index, 0))].filter(isReady);
}

/** The codes whose bags went in at this visit to the bin. Two or more get a summary. */
export const visitCodes = ({ bags }: CodeFlow, codes: Code[]): Code[] =>
  latestVisit(bags).flatMap((bag) => codes.find(({ id }) => id === bag.id) ?? []);

function go(flow: CodeFlow, to: Destination | undefined, now: number): CodeFlow {
  return to && 'codeId' in to ? show(flow, to.codeId, now) : { ...flow, leavingFor: undefined };
}

function applyAction(flow: CodeFlow, { action, now }: FlowEvent): CodeFlow {
  switch (action.type) {
    case 'leave':
      return flow.mustAsk ? { ...flow, leavingFor: action.to } : go(flow, action.to, now);
    case 'answer':
      return go(flow, flow.leavingFor, now);
    case 'summarize':
      return { ...flow, step: 'summary' };
    case 'tick':
      return flow;
  }
}

/** Notes each offered code whose bag has gone in, or has turned out not to be in. */
function countBags(flow: CodeFlow, { codes, now }: FlowEvent): CodeFlow {
  const findBag = (id: string): CodeFlow['bags'][number] | undefined => flow.bags.find((bag) => bag.id === id);
  const bags = codes
    .filter(({ id, receipt, isWaiting }) => flow.offeredIds.includes(id) && (receipt || isWaiting))
    .map(({ id, receipt }) => findBag(id) ?? { id, at: receipt ? Date.parse(receipt.usedAt) : now });
  if (bags.length === flow.bags.length && bags.every(({ id }) => findBag(id))) return flow;

  const wasIn = findBag(flow.shownId) !== undefined;
  const isIn = bags.some(({ id }) => id === flow.shownId);
  if (flow.step === 'summary' || wasIn === isIn) return { ...flow, bags };
  return { ...show({ ...flow, bags }, flow.shownId, now), step: isIn ? 'movingOn' : 'code' };
}

function moveOn(flow: CodeFlow, { codes, now }: FlowEvent): CodeFlow {
  if (flow.step !== 'movingOn') return flow;
  const [next] = codesAhead(flow, codes);
  if (!next && visitCodes(flow, codes).length < 2) return { ...flow, step: 'code' };
  if (now - flow.since < moveOnAfterMs) return flow;
  return next ? show(flow, next.id, now) : { ...flow, step: 'summary' };
}

function watchQr(flow: CodeFlow, { codes, now, hasSignal }: FlowEvent): CodeFlow {
  const code = codes.find(({ id }) => id === flow.shownId);
  if (flow.step !== 'code' || !code || !isScannable(code)) {
    return flow.mustAsk ? { ...flow, mustAsk: false, leavingFor: undefined } : flow;
  }
  const wasOffered = flow.offeredIds.includes(code.id);
  const mustAsk = flow.mustAsk || !hasSignal;
  // A rejected scan is also a response from a bin, so the wait is counted from there.
  const lastWord = Math.max(flow.since, code.lastScan ? Date.parse(code.lastScan.at) : 0);
  const offersMark = flow.offersMark || mustAsk || code.passedAt !== null || now - lastWord >= silenceMs;
  if (wasOffered && mustAsk === flow.mustAsk && offersMark === flow.offersMark) return flow;
  return { ...flow, mustAsk, offersMark, offeredIds: wasOffered ? flow.offeredIds : [...flow.offeredIds, code.id] };
}

/** Returns the same object when nothing has changed. */
export const reduceCodeFlow = (flow: CodeFlow, event: FlowEvent): CodeFlow =>
  [applyAction, countBags, moveOn, watchQr].reduce((next, stage) => stage(next, event), flow);
