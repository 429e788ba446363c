// Loaded before the agent, it moves the bin's clocks by the milliseconds in the file that CLOCKS names. Timers do not
// move, so to the agent each jump is a suspension.
import { readFileSync } from 'node:fs';
import os from 'node:os';

const leads = () => JSON.parse(readFileSync(process.env.CLOCKS ?? '', 'utf8'));
const [wall, uptime] = [Date.now, os.uptime];

Date.now = () => wall() + leads().wall;
os.uptime = () => uptime() + leads().monotonic / 1000;
