export const errors = {
  waitMinutes_one: 'Too many tries. Try again in {{count}} minute.',
  waitMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
  waitHours_one: 'Too many tries. Try again in {{count}} hour.',
  waitHours_other: 'Too many tries. Try again in {{count}} hours.',
  words: {
    unreachable: 'No answer from the server. Check your connection and try again.',
    internal: 'Something went wrong. Please try again.',
    invalid_passcode: 'Code invalid, resend?',
    mail_unavailable: 'The passcode could not be mailed. Please try again.',
    rate_limited: 'Too many tries. Try again later.',
    not_found: 'This no longer exists.',
    out_of_stock: 'Out of stock: the last one has just gone. No points were spent.',
    insufficient_points: 'Your household no longer has enough points for this.',
    owner_only: "Only the household's owner can do this.",
    owner_cannot_leave: 'You now own this household. Hand it over before you leave.',
    owner_has_members: 'Your household has other members. Choose what becomes of it.',
    household_full: 'That household is full: it has {{members}} members.',
    code_limit: 'Limit reached: your household already has {{activeCodes}} active codes. Use or cancel one first.',
    daily_code_limit:
      'Your household has made {{codesPerDay}} codes in one day, which is the limit. Try again tomorrow.',
    codes_paused: "The city has paused new codes for your household. Contact the city's waste service.",
  },
};
