export const report = {
  hint: 'Vreće i vaučeri po gradskom vremenu, uključujući prvi i posljednji dan.',
  from: 'Prvi dan',
  to: 'Posljednji dan',
  thisMonth: 'Ovaj mjesec',
  lastMonth: 'Prošli mjesec',
  bags: 'Vreće',
  kilograms: 'Kilogrami',
  inKilograms: '{{kilograms, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}}',
  issued: 'Izdati vaučeri',
  used: 'Iskorišteni vaučeri',
  partner: 'Partner',
  byCategory: 'Po vrsti',
  byBin: 'Po kontejneru',
  byPartner: 'Po partneru',
  noBags: 'Ovih dana nije priznata nijedna vreća.',
  noVouchers: 'Ovih dana nije izdat ni iskorišten nijedan vaučer.',
  method:
    'Poništene vreće su izostavljene, a neizvagane ne dodaju kilograme. Iskorišten vaučer se računa na dan kad je iskorišten.',
  noneDeleted: 'Ništa od ovoga ne potiče od obrisanih domaćinstava.',
  deleted:
    'Obrisana domaćinstva su uračunata ovdje, ali ne i u izvozu. Njihovih vreća: {{bags, number}}, kilograma: {{kilograms}}, izdatih vaučera: {{vouchersIssued, number}}, iskorištenih: {{vouchersUsed, number}}.',
};
