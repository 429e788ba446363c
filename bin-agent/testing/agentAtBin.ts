import { join } from 'node:path';

import { calls, type DisposalCode } from '@recycling/contract';

import { AgentProcess, type AgentSetup, queuedIn } from '../../server/testing/agentProcess';
import { type FaultProxy, type ProxiedRequest, startFaultProxy } from '../../server/testing/faultProxy';
import type { Resident, StandInBin } from '../../server/testing/people';
import { TestCity } from '../../server/testing/testCity';

export const patiently = { timeout: 20_000 };

export const isDisposal = ({ path }: ProxiedRequest): boolean => path === '/bin/disposals';

interface Scene {
  city: TestCity;
  owner: Resident;
  bin: StandInBin;
  /** An active code for plastic. */
  code: DisposalCode;
  proxy: FaultProxy;
  queue: string;
  startAgent(changes?: Partial<AgentSetup>): AgentProcess;
  queueFiles(): Promise<string[]>;
  points(): Promise<number>;
  statusOnMap(): Promise<string | undefined>;
}

/** A real server, a household with a code, and a bin whose network the test controls. */
export async function agentAtBin(): Promise<Scene> {
  const city = await TestCity.start();
  const [owner, bin, proxy] = await Promise.all([city.owner(), city.bin(), startFaultProxy(() => city.url)]);
  const queue = join(city.environment.storage.folder, 'bin', 'queue');
  return {
    city,
    owner,
    bin,
    code: await owner.issue('plastic'),
    proxy,
    queue,
    startAgent: (changes) => new AgentProcess({ server: proxy.url, bin, queue, ...changes }),
    queueFiles: async () => queuedIn(queue),
    points: async () => (await owner.household()).points,
    statusOnMap: async () => (await owner.call(calls.listBins)).items[0]?.status,
  };
}
