#!/usr/bin/env node
import { version } from '../package.json';
import { agentCommand } from './command';

await agentCommand
  .version(version)
  .parseAsync()
  .catch(({ message }: Error) => {
    console.error(message);
    process.exitCode = 1;
  });
