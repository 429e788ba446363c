export const guide = {
  hint: 'Šta aplikacija odgovara kad neko pita gdje se šta odlaže.',
  add: 'Dodaj predmet',
  edit: 'Uredi predmet',
  removal: 'Aplikacija ga više ne pronalazi. Ponovni uvoz iste datoteke ga ne vraća.',
  item: 'Predmet',
  aliases: 'Drugi nazivi',
  aliasesHint: 'Po jedan u redu. Pretraga pronalazi i njih.',
  goesIn: 'Odlaže se u',
  nowhere: 'Nije za ove kontejnere',
  note: 'Napomena',
  key: 'Zajednička oznaka',
  keyHint: 'Dajte predmetu istu oznaku na svakom jeziku, pa će ga pretraga na jednom naći i na drugom.',
  errors: {
    item: 'Ovaj predmet je već u vodiču.',
  },
};
