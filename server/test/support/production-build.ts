import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { runCommand, SERVER_DIRECTORY } from './processes.js';

/** Without this flag, Node would resolve a linked package's imports in the real node_modules, which has dev packages. */
export const PRODUCTION_NODE_FLAGS = ['--preserve-symlinks'];

/** Returns the top-level packages that `npm ci --omit=dev` installs on this platform. */
async function listProductionPackagePaths() {
  const { packages } = JSON.parse(await readFile(join(SERVER_DIRECTORY, 'package-lock.json'), 'utf8'));
  return Object.keys(packages).filter(
    (path) =>
      path.lastIndexOf('node_modules/') === 0 && !packages[path].dev && existsSync(join(SERVER_DIRECTORY, path)),
  );
}

/** Compiles the server into a temporary directory that holds only what a deployment holds, and returns that directory. */
export async function createProductionBuild() {
  const directory = await mkdtemp(join(tmpdir(), 'rackless-build-'));
  const compilerArgs = [
    'node_modules/typescript/bin/tsc',
    '-p',
    'tsconfig.build.json',
    '--noCheck',
    '--outDir',
    join(directory, 'dist'),
  ];
  await runCommand(process.execPath, compilerArgs, { cwd: SERVER_DIRECTORY });
  for (const path of ['package.json', 'migrations', 'data', ...(await listProductionPackagePaths())]) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, path), join(directory, path));
  }
  return directory;
}
