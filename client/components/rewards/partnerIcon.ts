import { foldText, type Reward } from '@recycling/contract';

import type { IconName } from '../Icon';

/** Each icon, with the beginnings of the words for its kind of business, as `foldText` leaves them. */
const icons: [IconName, RegExp][] = [
  ['basket', /\b(baker|bread|pekar|pekot|burekdz|pastry|slastic|poslastic)/],
  ['cafe', /\b(cafe|caffe|coffee|kafe|kafic|kafan|kavan|bar\b)/],
  ['restaurant', /\b(restauran|restoran|pizz|piceri|grill|food|cevab|rostilj|ugostit)/],
  ['film', /\b(cinema|kino|bioskop|theat|pozori|kazali)/],
  ['book', /\b(book|librar|knjiz|bibliotek|stationer|papirnic)/],
  ['flower', /\b(garden|flor|flower|cvj?ec|rasadnik|vrt\b|vrtn)/],
  ['bicycle', /\b(bike|bicycle|cycl|bicikl)/],
  ['barbell', /\b(gym|sport|fitnes|teretan|swim|pool|bazen)/],
  ['medkit', /\b(pharma|chemist|apotek|ljekarn|health|zdrav)/],
  ['cut', /\b(hair|barber|frizer|beauty|kozmet)/],
  ['bus', /\b(bus\b|transport|prevoz|prijevoz|autobus|taxi|taksi)/],
  ['color-palette', /\b(museum|muzej|galler|galerij|cultur|kultur)/],
  ['shirt', /\b(cloth|fashion|butik|odj?ec|obuc|shoe)/],
  ['cart', /\b(market|supermarket|grocer|prodavnic|trgovin)/],
];

const findIcon = (text: string): IconName | undefined => icons.find(([, words]) => words.test(foldText(text)))?.[0];

/** The category is free text, and an imported partner has none, so its name is tried too. */
export const partnerIcon = ({ partnerCategory, partner }: Reward): IconName =>
  findIcon(partnerCategory) ?? findIcon(partner) ?? 'storefront';
