import { once } from 'node:events';
import { createServer } from 'node:http';
import handler from 'serve-handler';

/** Serves a folder on this machine alone, as any static server would. */
export async function serveFolder(folder) {
  const server = createServer((request, response) =>
    handler(request, response, { public: folder, cleanUrls: false, rewrites: INDEX }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
}

const INDEX = [{ source: '/', destination: '/index.html' }];
