export const desk = {
  hint: 'Kamerom skenirajte kod sa telefona kupca ili upišite slova ispod njega.',
  code: 'Kod vaučera',
  lookUp: 'Provjeri',
  markUsed: 'Označi kao iskorišten',
  next: 'Sljedeći vaučer',
  verdicts: {
    issued: 'Važeći',
    used: 'Već iskorišten',
    expired: 'Istekao',
    accepted: 'Prihvaćeno. Uručite nagradu.',
    unsure: 'Ishod još nije poznat. Ponovo dodirnite „Označi kao iskorišten“.',
    gone: 'Ovaj kod više ne važi. Neka kupac ponovo otvori vaučer.',
  },
  validUntil: 'Važi do {{time}}',
  usedAt: 'Iskorišten {{time}}',
  errors: {
    not_found: 'Nijedan vaš vaučer nema taj kod. Provjerite ga slovo po slovo.',
  },
};
