export const guide = {
  label: 'Where does this go?',
  example: 'Jar, pizza box, battery…',
  notForBins: 'Not for these bins',
  makeCode: 'Make a code for {{object}}',
  guesses: 'Did you mean',
  choice: 'Which one do you have?',
  related: 'Or is it one of these?',
  nothing: 'Not in the guide',
  nothingHint: 'Try another word, or what it is made of.',
  found_one: '{{count}} result',
  found_other: '{{count}} results',
};
