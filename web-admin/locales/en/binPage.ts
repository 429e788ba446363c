export const binPage = {
  fullness: 'Fullness',
  heard: 'Last heard {{time}}',
  unheard: 'It has never reported its state.',
  readings: { unknown: 'Not reported', percent: '{{percent}}%', full: '{{percent}}%, full' },
  days: 'The last {{days}} days',
  bags: 'Counted bags',
  refused: 'Refused scans',
  uncounted: 'Its uncounted bags',
  keyless: 'This bin has no key. It confirms nothing, and the app shows it as offline.',
  keyRefused:
    'A replaced key of this bin is being refused, last on {{time}}. Either the bin has not been given its new key, or someone else holds the old one.',
  takeBack: {
    label: 'Take bags back',
    title: 'Take back bags of “{{name}}”',
    effect:
      'Every bag that went in or was reported in this span, honest ones too, loses its points and leaves the report. This cannot be undone. If the key was stolen, make a new key first.',
    from: 'From',
    to: 'Up to and including',
    noSuchTime: 'Type a day and a time that exist.',
    backwards: 'The end must not be before the start.',
    preview: 'Bags in this span: {{bags, number}}. Households: {{households, number}}.',
  },
};
