export const dashboard = {
  hint: 'Only bags that a bin has reported are counted. This page refreshes itself.',
  thisWeek: 'Bags this week',
  lastWeek: '{{bags, number}} last week',
  active: 'Active households',
  activeOf: 'of {{all, number}}, in {{weeks}} weeks',
  settle: 'Settle them',
  settled: 'None is waiting',
  toVisit: 'Bins to visit',
  inService: 'of {{bins, number}} in service',
  chart: 'Bags by week, from each Monday',
  paused: 'Paused households',
  pausedSince: 'Since',
  flags: {
    title: 'What looks wrong',
    hint: 'From the last {{days}} days. These are signs, not proof: look before you act.',
    none: 'Nothing looks wrong.',
    what: 'What',
    latest: 'Latest',
    showHouseholds: 'Show {{shown, number}}',
    light_bags: {
      name: 'Bags that weigh next to nothing',
      evidence:
        '{{bags, number}} bags of {{heaviestGrams, number}} g or less. The bin’s others average {{usualGrams, number}} g.',
    },
    weekly_limit: {
      name: 'At or near the weekly limit',
      evidence: '{{bags, number}} bags in {{days}} days. The limit is {{limit, number}} codes.',
    },
    new_households: {
      name: 'Many new households at one bin',
      evidence: '{{total, number}} households brought their first bag here within minutes, from {{since}}.',
    },
    deleted_households: {
      name: 'Many bags of deleted households',
      evidence: '{{bags, number}} bags in {{days}} days came from households that have been deleted since.',
    },
  },
};
