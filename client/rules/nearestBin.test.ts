import { nextBinAfter } from './nearestBin';

const binAt = (id, north, categories, state = {}) => ({
  id,
  lat: 45 + north / 1000,
  lon: 16,
  categories,
  fullCategories: [],
  status: 'online',
  ...state,
});
const broken = binAt('broken', 0, ['glass', 'paper']);
const [offline, glass, both] = [
  binAt('offline', 1, ['glass', 'paper'], { status: 'offline' }),
  binAt('glass', 2, ['glass']),
  binAt('both', 3, ['glass', 'paper']),
];

test('the next bin works and takes the bag, or as much as possible of what the broken one took', () => {
  const bins = [both, broken, offline, glass];
  expect(nextBinAfter(broken, bins, 'glass').bin).toBe(glass);
  expect(nextBinAfter(broken, bins).bin).toBe(both);
  expect(nextBinAfter(broken, [broken, offline, glass]).bin).toBe(glass);
  expect(nextBinAfter(broken, [broken, offline, glass], 'paper')).toBeUndefined();
});
