import { renameSync, writeFileSync } from 'node:fs';

import { packagePath } from '../../server/config/paths';
import type { AgentSetup } from '../../server/testing/runningAgent';

/** The clocks of a bin that runs the agent as one file. */
export class FakeClocks {
  private readonly leads = { wall: 0, monotonic: 0 };

  constructor(private readonly file: string) {
    this.pass(0);
  }

  get setup(): Pick<AgentSetup, 'program' | 'env'> {
    const program = ['--import', packagePath('bin-agent/testing/movedClocks.js'), packagePath('dist/bin-agent.mjs')];
    return { program, env: { CLOCKS: this.file } };
  }

  get wall(): number {
    return Date.now() + this.leads.wall;
  }

  pass(ms: number): void {
    this.leads.monotonic += ms;
    this.setWallBy(ms);
  }

  reboot(): void {
    this.leads.monotonic = 0;
    this.setWallBy(0);
  }

  setWall(time: number): void {
    this.setWallBy(time - this.wall);
  }

  setWallBy(ms: number): void {
    this.leads.wall += ms;
    writeFileSync(`${this.file}.new`, JSON.stringify(this.leads));
    renameSync(`${this.file}.new`, this.file);
  }
}
