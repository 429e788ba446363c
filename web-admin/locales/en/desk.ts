export const desk = {
  hint: 'Scan the QR code on the customer’s phone with your camera, or type the code beneath it.',
  code: 'Voucher code',
  lookUp: 'Look up',
  markUsed: 'Mark as used',
  next: 'Next voucher',
  verdicts: {
    issued: 'Valid',
    used: 'Already used',
    expired: 'Expired',
    accepted: 'Accepted. Hand over the reward.',
    unsure: 'Not known yet. Tap “Mark as used” again.',
    gone: 'This code no longer works. Ask the customer to open the voucher again.',
  },
  validUntil: 'Valid until {{time}}',
  usedAt: 'Used on {{time}}',
  errors: {
    not_found: 'No voucher of yours has that code. Check it letter by letter.',
  },
};
