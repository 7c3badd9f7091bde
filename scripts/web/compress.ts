import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

/** Writes a Brotli and a gzip copy beside each text and font file of the web build. */
const [dist] = process.argv.slice(2);
for (const name of readdirSync(dist, { recursive: true, encoding: 'utf8' }).filter((file) =>
  /\.(js|css|html|ttf)$/.test(file),
)) {
  const file = path.join(dist, name);
  const bytes = readFileSync(file);
  writeFileSync(
    `${file}.br`,
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
}
