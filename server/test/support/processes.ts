import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { onTestFinished, vi } from 'vitest';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const runCommand = promisify(execFile);

/** Starts Node with only the variables in `env`, and kills it when the test ends. */
export function spawnNode(args, env, cwd = SERVER_DIRECTORY) {
  const child = spawn(process.execPath, args, { cwd, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  async function waitForOutput(pattern) {
    await vi.waitUntil(() => pattern.test(output) || child.exitCode !== null, { timeout: 50_000 });
    if (!pattern.test(output)) throw new Error(`Process exited before printing ${pattern}:\n${output}`);
    return output.match(pattern);
  }

  return { kill: (signal) => child.kill(signal), exit, waitForOutput };
}
