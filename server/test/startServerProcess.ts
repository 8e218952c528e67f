import { spawn } from 'node:child_process';
import { once } from 'node:events';

interface ServerProcess {
  url: string;
  getOutput(): string;
  /** Sends SIGTERM, and resolves to the exit code. */
  stopProcess(): Promise<number>;
}

/** Runs Node with `nodeArguments`. Rejects with the process's output if it exits before listening. */
export function startServerProcess(
  nodeArguments: string[],
  options: { cwd?: string; env: NodeJS.ProcessEnv },
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, options);
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';

  function stopProcess(): Promise<number> {
    child.kill('SIGTERM');
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const url = output.match(/listening at (http:[\d./:]+)/)?.[1];
      if (url !== undefined) {
        resolve({ url, getOutput: () => output, stopProcess });
      }
    });
    exitCode.then((code) => reject(new Error(`exitCode=${code}: ${output}`)), reject);
  });
}
