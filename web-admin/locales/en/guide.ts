export const guide = {
  hint: 'What the app answers when someone asks where an item goes.',
  add: 'Add item',
  edit: 'Edit item',
  removal: 'The app no longer finds it. Importing the same file again does not bring it back.',
  item: 'Item',
  aliases: 'Other names',
  aliasesHint: 'One to a line. A search finds these too.',
  goesIn: 'Goes in',
  nowhere: 'Not for these bins',
  note: 'Note',
  key: 'Shared label',
  keyHint: 'Give an item the same label in each language, so that a search in one finds it in the other.',
  errors: {
    item: 'This item is in the guide already.',
  },
};
