import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { ROOT_DIRECTORY } from './paths.mjs';

/**
 * Starts a child process in the repository root, and terminates it when this process exits.
 * `env` extends this process's environment. `exited` resolves with the exit code, or with null
 * when a signal ended the child.
 */
export function startProcess(command, args, { env, stdio = 'inherit' } = {}) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio,
  });
  const terminateChild = () => child.kill();
  process.once('exit', terminateChild);
  const exited = once(child, 'close')
    .then(([exitCode]) => exitCode)
    .finally(() => process.off('exit', terminateChild));

  async function stop() {
    terminateChild();
    await exited;
  }

  return { child, exited, stop };
}

/** Runs a command with `input` on standard input, and returns its standard output. */
export async function runCommand(command, args, { env, input } = {}) {
  const { child, exited } = startProcess(command, args, {
    env,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  child.stdin.end(input);
  const [output, exitCode] = await Promise.all([text(child.stdout), exited]);
  if (exitCode !== 0) {
    throw new Error(`${command} ${args.join(' ')} failed with exit code ${exitCode}`);
  }
  return output;
}
