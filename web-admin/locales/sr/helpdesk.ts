export const helpdesk = {
  household: 'Domaćinstvo',
  category: 'Vrsta',
  time: 'Vrijeme',
  day: 'Dan',
  anyBin: 'Svi kontejneri',
  grams: '{{grams, number}} g',
  showMore: 'Prikaži još',
  print: 'Štampaj',
  note: 'Bilješka',
  noteHint: 'Navedite razlog, bez imena. Bilježi se uz vašu adresu i vrijeme. Vide ga samo službenici, 90 dana.',
  errors: {
    address_taken: 'Ovu adresu već ima drugi nalog. Potražite je da vidite čija je.',
    mail_unavailable: 'Na staru adresu sada nije moguće poslati poruku, pa ništa nije promijenjeno. Pokušajte kasnije.',
    note_names_resident: 'Bilješka ostaje i poslije brisanja naloga. Napišite je bez imena i adrese te osobe.',
    owner_has_members: 'Domaćinstvo ima još članova. Prvo jednog od njih postavite za vlasnika.',
    voucher_expired: 'Vaučer je istekao, pa ga niko ne bi mogao iskoristiti. Ostaje označen kao iskorišten.',
    code_used: 'Ova vreća je u međuvremenu priznata.',
    record_changed:
      'Neko drugi je ovo upravo uradio ili promijenio. Sada ništa nije urađeno, a vaša bilješka nije sačuvana.',
    key_reused: 'Vaš raniji pokušaj je uspio, onako kako je tada unesen. Naći ćete ga u dnevniku službe.',
  },
};
