import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { compileBanks } from '@/content/pipeline/compile';
import { openBank } from '@/domain/questions/bank';
import { readOptions } from './options';
import { report } from './report';
import { simulate, type PupilMaker } from './simulate';

async function loadPupil(file: string): Promise<PupilMaker> {
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const { default: makePupil } = await import(
    pathToFileURL(path.resolve(process.env.INIT_CWD ?? '', file)).href
  );
  if (typeof makePupil !== 'function')
    throw new Error(`--pupil: the default export of ${file} must be a function`);
  return makePupil;
}

async function main(): Promise<void> {
  const options = readOptions(process.argv.slice(2));
  const makePupil = options.pupilFile ? await loadPupil(options.pupilFile) : undefined;
  const files = compileBanks().filter(({ grade }) => options.grades.includes(grade));
  for (const file of files)
    console.log(`${report(file.grade, simulate(openBank(file), options, makePupil), options)}\n`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
