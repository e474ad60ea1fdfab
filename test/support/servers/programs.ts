import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

/** Server programs are installed in directories that are not on an ordinary user's PATH. */
const SYSTEM_DIRECTORIES = ['/usr/sbin', '/usr/local/sbin', '/usr/lib/openssh', '/usr/libexec'];

/** Returns the absolute path of the program `name`. Throws an error that names `packageName` if it is missing. */
export function findProgram(name: string, packageName: string): string {
  const programPath = [...(process.env.PATH ?? '').split(path.delimiter), ...SYSTEM_DIRECTORIES]
    .map((directory) => path.resolve(directory, name))
    .find((candidate) => existsSync(candidate));
  if (!programPath) throw new Error(`Program "${name}" was not found. Install the package "${packageName}".`);
  return programPath;
}

/** Runs a program to completion and resolves with its standard output. */
export async function runProgram(programPath: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(programPath, args);
  return stdout;
}

/** Throws an error that names `packageName` if the dynamic linker cannot preload `libraryName`. */
export async function requirePreloadLibrary(libraryName: string, packageName: string): Promise<void> {
  const env = { ...process.env, LD_PRELOAD: libraryName };
  const { stderr } = await promisify(execFile)('sh', ['-c', ':'], { env });
  if (stderr)
    throw new Error(`Library "${libraryName}" was not found. Install the package "${packageName}".`);
}
