export const exporting = {
  hint: 'Spiskovi bez ličnih podataka i bez kodova vaučera.',
  from: 'Prvi dan',
  to: 'Posljednji dan',
  fromHint: 'Ako je prazno, od početka.',
  toHint: 'Ako je prazno, do danas.',
  format: 'Format',
  formats: {
    xlsx: 'Za Eksel (XLSX), po lokalnom vremenu',
    csv: 'Za druge programe (CSV), po UTC vremenu',
  },
  download: { disposals: 'Preuzmi odlaganja', vouchers: 'Preuzmi vaučere' },
  downloading: 'Preuzimanje',
};
