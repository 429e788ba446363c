export const crew = {
  title: 'Spisak za ekipu',
  hint: 'Kontejneri za pražnjenje ili popravku, stanje: {{time}}',
  none: 'Nijedan kontejner ne treba obići.',
  done: 'Urađeno',
  task: 'Zadatak',
  tasks: {
    empty: 'Isprazniti',
    emptySome: 'Isprazniti: {{categories}}',
    silent: 'Popraviti: ne javlja se od {{time}}',
    offline: 'Popraviti: ne radi',
    keyless: 'Unijeti ključ',
    keyRefused: 'Unijeti novi ključ',
    fault: 'Popraviti: „{{fault}}“',
    battery: 'Zamijeniti bateriju: ostalo {{percent}}%',
    reported: 'Isprobati. Domaćinstava koja javljaju da ne radi: {{problemReports, number}}',
  },
};
