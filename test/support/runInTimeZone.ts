import { execFileSync } from 'node:child_process';

/** Evaluates `source` in a new Node process, which is the only way to change the time zone. */
export function runInTimeZone(timeZone: string, source: string) {
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', `JSON.stringify(${source})`],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}
