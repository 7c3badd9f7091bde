import { compile, readSourceFiles, type Compiled } from '@/content/pipeline/compile';
import { formatFault, type Fault } from '@/content/pipeline/fault';
import { openBank } from '@/domain/questions/bank';
import type { Question } from '@/types/content';

/**
 * Tells which files the command's arguments name: those whose path holds one of them, or all with no argument.
 * Stops the command if an argument names none.
 */
export function selectionAmong(files: string[]): (file: string) => boolean {
  const parts = process.argv.slice(2);
  const unknown = parts.find((part) => !files.some((file) => file.includes(part)));
  if (unknown !== undefined) {
    console.error(`no file of content/sources has "${unknown}" in its name`);
    process.exit(1);
  }
  return (file) => parts.length === 0 || parts.some((part) => file.includes(part));
}

export interface SelectedSources {
  compiled: Compiled;
  isSelected: (file: string) => boolean;
  questions: Question[];
}

/** Compiles the sources, and picks the questions of the files that the command's arguments name. */
export function compileSelection(): SelectedSources {
  const texts = readSourceFiles();
  const isSelected = selectionAmong(Object.keys(texts));
  const compiled = compile(texts);
  const questions = compiled.banks
    .flatMap((bank) => openBank(bank).questions)
    .filter(({ id }) => isSelected(compiled.places.get(id)!.file));
  return { compiled, isSelected, questions };
}

/** Prints the faults, and makes the command fail if there is any. */
export function reportFaults(faults: Fault[]): void {
  for (const fault of faults) console.error(formatFault(fault));
  if (faults.length) process.exitCode = 1;
}
