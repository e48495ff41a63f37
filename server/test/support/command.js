import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ALIQUOT = fileURLToPath(new URL('../../cli/aliquot.js', import.meta.url));

/** Runs the `aliquot` command to its end with only these settings. Gives `{status, output}`. */
export function aliquot(args, env) {
  return new Promise((resolve) => {
    const options = { env: { PATH: process.env.PATH, ...env } };
    execFile(process.execPath, [ALIQUOT, ...args], options, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, output: (stdout + stderr).trim() }),
    );
  });
}
