import { once } from 'node:events';

export async function startHttpServer(app, host, port) {
  const server = app.listen(port, host);
  await once(server, 'listening');
  return {
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
