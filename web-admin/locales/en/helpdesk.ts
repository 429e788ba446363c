export const helpdesk = {
  household: 'Household',
  category: 'Category',
  time: 'Time',
  day: 'Day',
  anyBin: 'Any bin',
  grams: '{{grams, number}} g',
  showMore: 'Show more',
  print: 'Print',
  note: 'Note',
  noteHint:
    'Say why, and name nobody. It is logged with your address and the time, and the household can ask to see it.',
  errors: {
    address_taken: 'Another account has this address. Search for it to see whose it is.',
    mail_unavailable: 'The old address could not be mailed just now, so nothing was changed. Try again later.',
    note_names_resident: 'The note outlives the account. Write it without this person’s name or address.',
    owner_has_members: 'The household has other members. Make one of them the owner first.',
    code_used: 'This bag has been counted meanwhile.',
    record_changed: 'Someone else has just done or changed this. Nothing was done now, and your note is not saved.',
    key_reused: 'Your earlier try did go through, as it was typed then. You will find it in the staff log.',
  },
};
