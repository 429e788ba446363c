const en = {
  disposals: 'Disposals',
  vouchers: 'Vouchers',
  columns: {
    verifiedAt: 'Time',
    week: 'Week',
    binId: 'Bin id',
    bin: 'Bin',
    category: 'Category',
    weightGrams: 'Weight (g)',
    points: 'Points',
    streakBonus: 'Streak bonus',
    issuedAt: 'Issued',
    partner: 'Partner',
    title: 'Reward',
    cost: 'Points',
    status: 'Status',
    expiresAt: 'Expires',
    usedAt: 'Used',
  } as Record<string, string>,
  /** For the columns `category` and `status`. A value that is not here stays as it is. */
  values: {} as Record<string, string>,
};

const sr: typeof en = {
  disposals: 'Odlaganja',
  vouchers: 'Vaučeri',
  columns: {
    verifiedAt: 'Vrijeme',
    week: 'Sedmica',
    binId: 'Šifra kontejnera',
    bin: 'Kontejner',
    category: 'Kategorija',
    weightGrams: 'Težina (g)',
    points: 'Bodovi',
    streakBonus: 'Bonus za niz',
    issuedAt: 'Izdat',
    partner: 'Partner',
    title: 'Nagrada',
    cost: 'Bodovi',
    status: 'Stanje',
    expiresAt: 'Ističe',
    usedAt: 'Iskorišten',
  },
  values: {
    plastic: 'plastika',
    paper: 'papir',
    glass: 'staklo',
    metal: 'metal',
    issued: 'izdat',
    used: 'iskorišten',
    expired: 'istekao',
  },
};

export const exportLabels = { en, sr };
