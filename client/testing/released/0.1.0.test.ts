import stored from './0.1.0.json';
import { testUpgradeFrom } from './install';

testUpgradeFrom(stored);
