export const report = {
  hint: 'Bags and vouchers on the city’s days, the first and the last included.',
  from: 'First day',
  to: 'Last day',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  bags: 'Bags',
  kilograms: 'Kilograms',
  inKilograms: '{{kilograms, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}}',
  issued: 'Vouchers issued',
  used: 'Vouchers used',
  partner: 'Partner',
  byCategory: 'By category',
  byBin: 'By bin',
  byPartner: 'By partner',
  noBags: 'No bag was counted on these days.',
  noVouchers: 'No voucher was issued or used on these days.',
  method:
    'Bags that were taken back are left out, and one that was not weighed adds no kilograms. A voucher’s use counts on the day of use.',
  noneDeleted: 'None of this comes from deleted households.',
  deleted:
    'Deleted households are included here, but not in the exports. Their bags: {{bags, number}}, kilograms: {{kilograms}}, vouchers issued: {{vouchersIssued, number}}, used: {{vouchersUsed, number}}.',
};
