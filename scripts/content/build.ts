import { mkdirSync, writeFileSync } from 'node:fs';
import { compile, readSourceFiles } from '@/content/pipeline/compile';
import { formatFault } from '@/content/pipeline/fault';

const { banks, faults } = compile(readSourceFiles());
if (faults.length) {
  console.error(faults.map(formatFault).join('\n'));
  process.exit(1);
}
mkdirSync('content/bundled', { recursive: true });
for (const bank of banks)
  writeFileSync(`content/bundled/${bank.grade.toLowerCase()}.json`, JSON.stringify(bank));
