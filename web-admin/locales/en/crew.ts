export const crew = {
  title: 'Crew sheet',
  hint: 'The bins to empty or mend, as of {{time}}',
  none: 'No bin needs a visit.',
  done: 'Done',
  task: 'To do',
  tasks: {
    empty: 'Empty it',
    emptySome: 'Empty: {{categories}}',
    silent: 'Mend: silent since {{time}}',
    offline: 'Mend: out of order',
    keyless: 'Give it a key',
    keyRefused: 'Give it its new key',
    fault: 'Mend: “{{fault}}”',
    battery: 'Change the battery: {{percent}}% left',
    reported: 'Test it. Households that say it did not work: {{problemReports, number}}',
  },
};
