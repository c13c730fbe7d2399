import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Starts a module of `server/src` as its own process, and collects its output. */
export function startProcess(modulePath, commandArguments, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', modulePath, ...commandArguments], {
    cwd: join(__dirname, '../src'),
    env: { ...process.env, ...environment },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  return { child, output, result };
}
