export const vouchers = {
  title: 'Moji vaučeri',
  ready: 'Spremno za upotrebu: {{ready}}',
  one: 'Vaučer',
  code: 'Kod vaučera',
  qr: 'QR kod vaučera',
  status: {
    issued: 'Izdat',
    used: 'Iskorišten',
    expired: 'Istekao',
    unknown: 'Drugo',
  },
  moment: {
    issued: 'Važi do: {{moment}}',
    used: 'Iskorišten: {{moment}}',
    expired: 'Istekao: {{moment}}',
    unknown: 'Rok: {{moment}}',
  },
  advice: {
    issued: 'Pokažite ovaj kod partneru {{partner}}. Važi jednom, a u Mojim vaučerima je dostupan i bez interneta.',
    used: 'Partner {{partner}} je primio ovaj vaučer.',
    expired: 'Partner {{partner}} više ne prima ovaj vaučer.',
    unknown: 'Ažurirajte aplikaciju da vidite šta je s ovim vaučerom.',
  },
  none: 'Još nema vaučera',
  noneHint: 'Preuzmite nagradu i njen vaučer će biti ovdje, za cijelo domaćinstvo.',
};
