import type { FastifyInstance } from 'fastify';
import { createServer } from './index';
import { readSettings } from './settings';

interface Start {
  defaultPort?: string;
  /** Adds routes beside the API's. */
  extend?: (server: FastifyInstance) => Promise<void>;
  onListening?: (address: string) => void;
}

async function listen({ defaultPort, extend, onListening }: Start): Promise<void> {
  const settings = readSettings({ ...process.env, PORT: process.env.PORT || defaultPort });
  const server = await createServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  try {
    await extend?.(server);
    const address = await server.listen({ host: settings.HOST, port: settings.PORT });
    onListening?.(address);
  } catch (error) {
    await server.close();
    throw error;
  }
}

/** Runs the server until a signal. A failure to start is one line, and exit code 1. */
export function startServer(start: Start = {}): void {
  listen(start).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
