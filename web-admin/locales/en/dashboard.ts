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
  points: 'Households hold {{unspent, number}} unspent points. All the rewards in stock cost {{stockCost, number}}.',
  checks: {
    database: 'The database is damaged or cannot be reached.',
    mail: 'Mail cannot be sent, so nobody can sign in.',
    backup: 'The nightly backup has not been made.',
    disk: 'The server is running out of disk space.',
    advice: 'Tell whoever looks after the server. The command “recycling-rewards doctor” says what to do.',
  },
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
      evidence: '{{count, number}} households brought their first bag here within minutes, from {{since}}.',
    },
    replaced_key: {
      name: 'A replaced key was tried',
      evidence: 'The bin works with its new key, so someone else holds the old one. It was refused.',
    },
    deleted_households: {
      name: 'Many bags of deleted households',
      evidence: '{{bags, number}} bags in {{days}} days came from households that have been deleted since.',
    },
  },
};
