import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import handleRequest from 'serve-handler';

interface StaticServer {
  readonly url: string;
  close(): void;
}

/** Serves `directory` uncompressed, as a phone reads its own files. `port` 0 takes a free one. */
export async function startStaticServer(directory: string, port = 0): Promise<StaticServer> {
  const options = {
    public: directory,
    cleanUrls: false,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer((request, response) => handleRequest(request, response, options));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
