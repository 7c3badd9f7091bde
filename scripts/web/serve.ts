import path from 'node:path';
// Relative, like all that the server imports: `@/` does not resolve in an installed package.
import { startServer } from '../../server/start';
import { serveSite } from './site';

process.env.LOG_LEVEL ||= 'warn';

startServer({
  defaultPort: '8080',
  extend: (server) =>
    serveSite(server, path.resolve(__dirname, '../..', process.env.DIST_DIR ?? 'dist')),
  onListening: (address) => console.log(`The app and its API are at ${address}`),
});
