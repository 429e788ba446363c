export const guide = {
  label: 'Where does this go?',
  example: 'Jar, pizza box, battery…',
  notForBins: 'Not for these bins',
  makeCode: 'Make a code for {{object}}',
  guesses: 'Did you mean',
  choice: 'Which one do you have?',
  related: 'Or is it one of these?',
  nothing: 'Not in the guide',
  nothingHint: 'Try it without the brand, or say what it is made of.',
  hazardSign: 'Packaging with a hazard sign goes in none of these bins, even when empty.',
  found_one: '{{count}} result',
  found_other: '{{count}} results',
};
