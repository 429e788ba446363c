export const binPage = {
  fullness: 'Popunjenost',
  heard: 'Posljednje javljanje: {{time}}',
  unheard: 'Još nije javio svoje stanje.',
  readings: { unknown: 'Nije javljeno', percent: '{{percent}}%', full: '{{percent}}%, puno' },
  days: 'Posljednjih {{days}} dana',
  bags: 'Priznate vreće',
  refused: 'Odbijena skeniranja',
  uncounted: 'Njegove nepriznate vreće',
  keyless: 'Ovaj kontejner nema ključ. Ništa ne potvrđuje, a aplikacija ga prikazuje kao van mreže.',
  keyRefused:
    'Zamijenjeni ključ ovog kontejnera se odbija, posljednji put {{time}}. Ili kontejner nije dobio novi ključ, ili stari ima neko drugi.',
  takeBack: {
    label: 'Poništi vreće',
    title: 'Poništavanje vreća kontejnera „{{name}}“',
    effect:
      'Svaka vreća ubačena ili prijavljena u ovom periodu, pa i poštena, gubi bodove i nestaje iz izvještaja. Ovo se ne može vratiti. Ako je ključ ukraden, prvo napravite novi.',
    from: 'Od',
    to: 'Zaključno sa',
    noSuchTime: 'Unesite dan i vrijeme koji postoje.',
    backwards: 'Kraj ne smije biti prije početka.',
    preview: 'Vreća u ovom periodu: {{bags, number}}. Domaćinstava: {{households, number}}.',
  },
};
