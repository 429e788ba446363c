import { Command } from 'commander';

/** The same for `recycling-rewards bin-agent` and for the agent as one file. */
export const agentCommand = new Command('bin-agent')
  .description('run on a bin: check scans and confirm disposals, with the bin’s key in BIN_KEY')
  .requiredOption('--server <url>', 'the address of the service')
  .requiredOption('--bin <bin-id>', 'the id of this bin')
  .requiredOption('--queue <folder>', 'where confirmations wait, on storage that outlives a power cut')
  .option('--check-timeout <seconds>', 'how long to wait for the server before deciding alone', '5')
  .option('--heartbeat <minutes>', 'how often to report that the bin is alive, and refresh its settings', '60')
  .option('--online-only', 'keep the flap shut when the server gives no verdict')
  .option('--confirm-on-scan', 'confirm every scan, for a bin whose scanner works only once a bag is in')
  .action(async (options: unknown) => {
    const stopping = new AbortController();
    process.on('SIGTERM', () => stopping.abort()).on('SIGINT', () => stopping.abort());
    await (await import('./serveFirmware')).serveFirmware(options, stopping);
  });
