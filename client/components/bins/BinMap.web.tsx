import { lazyComponent } from '../lazyComponent';

export const BinMap = lazyComponent(async () => (await import('./LeafletMap')).LeafletMap);
