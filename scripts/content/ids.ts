import { writeFileSync } from 'node:fs';
import { readSourceFiles } from '@/content/pipeline/compile';
import { idsIn, stampIds } from '@/content/pipeline/ids';
import { isSelected } from './selection';

const texts = readSourceFiles();
const taken = idsIn(Object.values(texts));
for (const [file, text] of Object.entries(texts).filter(([name]) => isSelected(name))) {
  const stamped = stampIds(file, text, taken);
  if (stamped !== text) writeFileSync(file, stamped);
}
