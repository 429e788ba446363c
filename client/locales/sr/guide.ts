export const guide = {
  label: 'Gdje ovo ide?',
  example: 'Tegla, karton, baterija…',
  notForBins: 'Nije za ove kontejnere',
  makeCode: 'Napravi kod za {{object}}',
  guesses: 'Da li ste mislili',
  choice: 'Šta od ovoga imate?',
  related: 'Ili je nešto od ovoga?',
  nothing: 'Toga nema u vodiču',
  nothingHint: 'Probajte drugu riječ ili materijal od kojeg je.',
  found_one: '{{count}} rezultat',
  found_few: '{{count}} rezultata',
  found_other: '{{count}} rezultata',
};
