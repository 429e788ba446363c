export const bags = {
  hint: 'Bags that went into a bin, but whose report was refused. They have earned nothing so far.',
  none: 'No bag is waiting.',
  chooseBin: 'Choose a bin to count all of its bags at once, as after an outage.',
  bag: 'Bag',
  wentIn: 'Went in',
  soFar: 'Such bags so far:',
  countableAt: 'Its code is still active. It can be counted after {{time}}.',
  reasons: {
    active: 'The server’s clock was wrong',
    expired: 'The code had expired',
    cancelled: 'The code was cancelled',
    category_mismatch: 'Wrong category for the bin',
  },
  countBag: {
    label: 'Count',
    title: 'Count this bag?',
    effect:
      '{{subject}}. It earns what it would have, streak and badges included. The household sees that in its history.',
  },
  dismissBag: {
    label: 'Dismiss',
    title: 'Dismiss this bag?',
    effect: '{{subject}}. It leaves the list and earns nothing. It can still be counted on the household’s page.',
  },
  takeBack: {
    label: 'Take back',
    title: 'Take this bag back?',
    effect:
      '{{subject}}. Its points, and any streak bonus that rests on it, go as far as the balance goes, and it leaves the report. This cannot be undone.',
  },
  takenBack: 'Bags taken back: {{bags, number}}. Points taken back: {{points, number}}.',
  countBin: {
    label: 'Count all',
    title: 'Count all uncounted bags of “{{name}}”?',
    effect:
      'Each earns what it would have, unless its code is still active. Cancelled codes of a household that has had many stay on the list, for you to judge one by one.',
    done: 'Bags counted: {{bags, number}}.',
    doneBut: 'Bags counted: {{bags, number}}. Left for you to judge one by one: {{left, number}}.',
  },
};
