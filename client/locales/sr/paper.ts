export const paper = {
  title: 'Kodovi na papiru',
  open: 'Odštampaj ili pošalji',
  intro: 'Za one koji nose vreće bez pametnog telefona. Kod na papiru važi isto, i samo jednom.',
  print: 'Odštampaj',
  send: 'Pošalji kao PDF',
  sendFromBrowser: 'Da pošaljete list, u prozoru za štampu izaberite čuvanje kao PDF.',
  failed: 'List nije moguće napraviti. Pokušajte ponovo.',
  heading: 'Kodovi za pametni kontejner',
  steps: 'Izrežite po linijama. Pokažite kontejneru jedan kod, pa ubacite vreću koja odgovara slici.',
};
