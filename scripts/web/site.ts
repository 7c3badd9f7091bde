import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The build puts a hash in the name of everything under these folders. */
const HASHED = /[\\/](_expo|assets)[\\/]/;

/** Serves a web build. Any page that it does not hold is one of the app's routes. */
export async function serveSite(server: FastifyInstance, root: string): Promise<void> {
  await server.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      response.setHeader(
        'Cache-Control',
        HASHED.test(file.slice(root.length)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('Vary', 'Accept-Encoding');
    },
  });
  server.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send({ error: 'notFound', message: 'No such route or file.' }),
  );
}
