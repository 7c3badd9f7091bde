import { writeFileSync } from 'node:fs';
import { readSourceFiles } from '@/content/pipeline/compile';
import type { Fault } from '@/content/pipeline/fault';
import { idsIn, stampIds } from '@/content/pipeline/ids';
import { reportFaults, selectionAmong } from './selection';

const texts = readSourceFiles();
const isSelected = selectionAmong(Object.keys(texts));
const taken = idsIn(Object.values(texts));
const faults: Fault[] = [];

for (const [file, text] of Object.entries(texts).filter(([name]) => isSelected(name))) {
  const stamped = stampIds(file, text, taken, faults);
  if (stamped !== text) writeFileSync(file, stamped);
}

reportFaults(faults);
