import path from 'node:path';
// Relative, like all that the server imports: `@/` does not resolve in an installed package.
import { createServer } from '../../server';
import { serveSite } from './site';

async function main(): Promise<void> {
  const server = await createServer();
  await serveSite(server, path.resolve(__dirname, '../..', process.env.DIST_DIR ?? 'dist'));
  const address = await server.listen({ host: process.env.HOST ?? '127.0.0.1', port: Number(process.env.PORT ?? 8080) });
  console.log(`The app and its API are at ${address}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
