import { program } from 'commander';

import { stopSignal, tell } from '../server/commands/terminal';
import { readSettings } from '../server/config/settings';
import { startDemo } from './demo';

program
  .name('npm run dev --')
  .description('Runs a sample city, with a stand-in bin, a mailbox and a movable clock.')
  .option('--data <folder>', 'where the demo keeps its own database', 'data/demo')
  .option('--no-households', 'start without the twelve weeks of made-up households')
  .action(async ({ data, households }: { data: string; households: boolean }) => {
    const stopped = stopSignal();
    const service = await startDemo(readSettings(process.env), data, tell, { households });
    const { port } = new URL(service.url);
    console.log(`\nOpen http://127.0.0.1:${port}/demo for the phone app, a stand-in bin, the mailbox and the clock.`);
    console.log('Sign in with any e-mail address. Its passcode arrives in that mailbox.');
    console.log(`The phone app alone is at ${service.url}/app/. Stop with Ctrl+C.`);
    await stopped;
    await service.stop();
  });

await program.parseAsync().catch(({ message }: Error) => program.error(message));
