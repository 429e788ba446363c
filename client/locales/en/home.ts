export const home = {
  tab: 'Home',
  greeting: 'Hello, {{name}}',
  balance: 'Household balance',
  streak_one: '{{count}} week streak',
  streak_other: '{{count}} week streak',
  activeCodes: 'Active codes',
  firstCode: 'No disposals yet — generate your first code',
  firstCodeHint: 'Show it to a smart bin with your bag, and earn {{points}} points.',
  noCodes: 'No active codes',
  noCodesHint: 'Make one when your next bag is ready.',
};
