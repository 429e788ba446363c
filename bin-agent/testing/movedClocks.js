// Loaded before the agent, it moves both of the bin's clocks by the milliseconds in the file that CLOCKS names.
import { readFileSync } from 'node:fs';

const leads = () => JSON.parse(readFileSync(process.env.CLOCKS ?? '', 'utf8'));
const [wall, monotonic] = [Date.now, performance.now.bind(performance)];

Date.now = () => wall() + leads().wall;
performance.now = () => monotonic() + leads().monotonic;
