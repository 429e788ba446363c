import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { packagePath } from '../config/paths';

export interface Nginx {
  /** `https://localhost:PORT`, on 127.0.0.1 only. */
  url: string;
  /** The root certificate, for `NODE_EXTRA_CA_CERTS` or a `ca` option. */
  caFile: string;
  /** Holds `access.log`, `error.log`, and `http.sock`, which stands for port 80. */
  folder: string;
  stop(): Promise<void>;
}

/** Writes root.pem, privkey.pem and fullchain.pem: two RSA certificates, padded to the 1.3 kB each of a public chain. */
async function createCertificates(folder: string): Promise<void> {
  const create = (name: string, issuer: string | undefined, extensions: string[]): Promise<unknown> =>
    promisify(execFile)(
      'openssl',
      [
        ...`req -x509 -newkey rsa:2048 -noenc -days 2 -subj /CN=${name} -keyout ${name}.key -out ${name}.pem`.split(
          ' ',
        ),
        ...(issuer ? ['-CA', `${issuer}.pem`, '-CAkey', `${issuer}.key`] : []),
        ...[...extensions, `nsComment=${'x'.repeat(480)}`].flatMap((extension) => ['-addext', extension]),
      ],
      { cwd: folder },
    );
  await create('root', undefined, []);
  await create('intermediate', 'root', []);
  await create('site', 'intermediate', ['basicConstraints=CA:FALSE', 'subjectAltName=DNS:localhost,IP:127.0.0.1']);
  const read = (name: string): Promise<string> => readFile(join(folder, name), 'utf8');
  await writeFile(join(folder, 'fullchain.pem'), (await read('site.pem')) + (await read('intermediate.pem')));
  await writeFile(join(folder, 'privkey.pem'), await read('site.key'));
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Debian's nginx in front of `upstream`, with the shipped site. Only its ports, upstream and certificate paths differ. */
export async function startNginx(upstream: string, siteFile = packagePath('deploy/nginx.conf')): Promise<Nginx> {
  const folder = await mkdtemp(join(tmpdir(), 'recycling-nginx-'));
  await createCertificates(folder);
  const port = await findFreePort();
  const site = (await readFile(siteFile, 'utf8'))
    .replace(/listen 443\b/, `listen 127.0.0.1:${port}`)
    .replace(/listen 80\b/, `listen unix:${join(folder, 'http.sock')}`)
    .replaceAll('/etc/letsencrypt/live/recycling.example.org', folder)
    .replaceAll('http://127.0.0.1:3001', upstream);
  if (/^\s*listen (?!127\.0\.0\.1:|unix:)/m.test(site)) throw new Error(`${siteFile} would listen beyond loopback.`);

  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`);
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; user ${userInfo().username}; worker_processes 2; pid nginx.pid; error_log error.log; events {}
    http { access_log access.log; gzip on; ${temporaryPaths.join(' ')}\n${site} }`,
  );
  const child = spawn('/usr/sbin/nginx', ['-p', folder, '-c', 'nginx.conf']);
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  await once(child, 'spawn');
  const closed = once(child, 'close');
  // nginx writes this file once it listens.
  while (!existsSync(join(folder, 'nginx.pid'))) {
    if (await Promise.race([closed, sleep(20)])) throw new Error(`nginx ended before it listened:\n${output}`);
  }

  return {
    url: `https://localhost:${port}`,
    caFile: join(folder, 'root.pem'),
    folder,
    async stop() {
      child.kill();
      await closed;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
