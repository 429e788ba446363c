export const bags = {
  hint: 'Vreće koje su ubačene u kontejner, ali je njihova prijava odbijena. Zasad nisu donijele bodove.',
  none: 'Nijedna vreća ne čeka.',
  chooseBin: 'Izaberite kontejner da odjednom priznate sve njegove vreće, na primjer poslije prekida veze.',
  bag: 'Vreća',
  wentIn: 'Ubačena',
  soFar: 'Takvih vreća dosad:',
  countableAt: 'Kod još važi. Vreća se može priznati poslije {{time}}.',
  reasons: {
    active: 'Sat na serveru nije bio tačan',
    expired: 'Kod je istekao',
    cancelled: 'Kod je otkazan',
    category_mismatch: 'Kontejner ne prima tu vrstu',
  },
  countBag: {
    label: 'Priznaj',
    title: 'Priznati ovu vreću?',
    effect:
      '{{subject}}. Donosi ono što bi i inače donijela, uključujući niz i značke. Domaćinstvo to vidi u svojoj istoriji.',
  },
  dismissBag: {
    label: 'Odbaci',
    title: 'Odbaciti ovu vreću?',
    effect: '{{subject}}. Nestaje sa spiska i ne donosi ništa. I dalje se može priznati na stranici domaćinstva.',
  },
  takeBack: {
    label: 'Poništi',
    title: 'Poništiti ovu vreću?',
    effect:
      '{{subject}}. Njeni bodovi, i bonus za niz koji od nje zavisi, oduzimaju se koliko ih na računu ima, a ona nestaje iz izvještaja. Ovo se ne može vratiti.',
  },
  takenBack: 'Poništeno vreća: {{bags, number}}. Oduzeto bodova: {{points, number}}.',
  countBin: {
    label: 'Priznaj sve',
    title: 'Priznati sve nepriznate vreće kontejnera „{{name}}“?',
    effect:
      'Svaka donosi ono što bi i inače donijela, osim ako njen kod još važi. Otkazani kodovi domaćinstva koje ih je imalo mnogo ostaju na spisku, da o njima odlučite pojedinačno.',
    done: 'Priznato vreća: {{bags, number}}.',
    doneBut: 'Priznato vreća: {{bags, number}}. Ostaje za pojedinačnu odluku: {{left, number}}.',
  },
};
