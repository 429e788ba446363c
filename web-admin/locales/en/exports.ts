export const exporting = {
  hint: 'Lists with no personal data and no voucher codes.',
  from: 'First day',
  to: 'Last day',
  fromHint: 'Left empty, from the start.',
  toHint: 'Left empty, until today.',
  format: 'Format',
  formats: {
    xlsx: 'For Excel (XLSX), in the city’s time',
    csv: 'For other programs (CSV), in UTC',
  },
  download: { disposals: 'Download disposals', vouchers: 'Download vouchers' },
  downloading: 'Downloading',
};
