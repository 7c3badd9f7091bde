import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { compileBanks } from '@/content/pipeline/compile';
import { openBank } from '@/domain/questions/bank';
import { readOptions } from './options';
import { report } from './report';
import { simulate, type Guests } from './simulate';

async function loadFunction<T>(flag: string, file: string, name: string): Promise<T> {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const exports = await import(pathToFileURL(path.resolve(process.env.INIT_CWD ?? '', file)).href);
  if (typeof exports[name] !== 'function')
    throw new Error(`--${flag}: the ${name} export of ${file} must be a function`);
  return exports[name];
}

async function main(): Promise<void> {
  const options = readOptions(process.argv.slice(2));
  const { pupilFile, selectorFile } = options;
  const guests: Guests = {
    makePupil: pupilFile ? await loadFunction('pupil', pupilFile, 'default') : undefined,
    selector: selectorFile
      ? await loadFunction('compare', selectorFile, 'pickQuestion')
      : undefined,
  };
  const files = compileBanks().filter(({ grade }) => options.grades.includes(grade));
  for (const file of files)
    console.log(`${report(file.grade, simulate(openBank(file), options, guests), options)}\n`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
