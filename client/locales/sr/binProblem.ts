export const binProblem = {
  button: 'Ovaj kontejner ne radi',
  which: 'Koji kontejner ne radi?',
  whichHint: 'Dodirnite kontejner i javićemo gradu da ga provjeri.',
  title: 'Ne radi: {{name}}',
  noPoints: 'Prijava ne donosi bodove. Ako je vreća još kod vas, odnesite je do kontejnera koji radi.',
  sent: 'Hvala. Grad je primio vašu prijavu.',
  saved: 'Hvala. Prijava je sačuvana i biće poslata čim bude moguće.',
  next: 'Sljedeći kontejner. Dodirnite ga za putanju.',
  noNext: 'Nijedan drugi kontejner sada ne može primiti vašu vreću. Pokušajte kasnije.',
};
