export const vouchers = {
  title: 'My vouchers',
  ready: '{{ready}} ready to use',
  one: 'Voucher',
  code: 'Voucher code',
  qr: 'QR code of the voucher',
  status: {
    issued: 'Issued',
    used: 'Used',
    expired: 'Expired',
    unknown: 'Other',
  },
  moment: {
    issued: 'Valid until {{moment}}',
    used: 'Used on {{moment}}',
    expired: 'Expired on {{moment}}',
    unknown: 'Runs out on {{moment}}',
  },
  advice: {
    issued: 'Show this code at {{partner}}. It works once, and stays in My vouchers, with or without a signal.',
    used: '{{partner}} has taken this voucher.',
    expired: '{{partner}} no longer takes this voucher.',
    unknown: 'Update the app to see what has become of this voucher.',
  },
  none: 'No vouchers yet',
  noneHint: 'Redeem a reward, and its voucher will be here for the whole household.',
};
