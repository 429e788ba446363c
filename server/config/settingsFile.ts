import { readFileSync } from 'node:fs';

import { parse } from 'dotenv';

import { readSettings, type Settings } from './settings';

/** A command's settings: the environment, over the settings file. `file` is the one that was read, if any. */
export function loadSettings(
  environment: NodeJS.ProcessEnv = process.env,
  defaultFile = '/etc/recycling-rewards.env',
): Settings & { file: string | null } {
  const file = environment.SETTINGS_FILE || defaultFile;
  let text: string;
  try {
    text = readFileSync(file, 'utf8');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    // Under a unit with `EnvironmentFile`, systemd has read the default file, and the service's user need not.
    const isOptional = !environment.SETTINGS_FILE && (code === 'ENOENT' || environment.SMTP_URL);
    if (isOptional) return { ...readSettings(environment), file: null };
    const advice = code === 'EACCES' ? "Run this command as the service's user, who must be able to read it." : '';
    throw new Error(`Cannot read the settings file ${file} (${message}). ${advice}`.trim(), { cause: error });
  }
  const given = Object.entries(environment).filter(([, value]) => value);
  return { ...readSettings({ ...parse(text), ...Object.fromEntries(given) }), file };
}
