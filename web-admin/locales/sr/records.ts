export const records = {
  search: 'Pretraga',
  import: 'Uvoz',
  edit: 'Uredi',
  retire: 'Povuci',
  delete: 'Obriši',
  bringBack: 'Vrati',
  actionOn: '{{action}}: {{name}}',
  question: '{{action}}: „{{name}}“?',
  noMatch: 'Nema rezultata. Pokušajte sa manje slova.',
  empty: 'Još nema ničega. Izaberite „{{add}}“.',
  emptyOrImport: 'Još nema ničega. Izaberite „{{add}}“ ili „Uvoz“.',
};
