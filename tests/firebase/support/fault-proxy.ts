import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '@wellmet/dev/emulators/emulator-config';
import { onTestFinished } from 'vitest';

/** `refusing` resets every connection. `hanging` accepts connections and holds their bytes. */
type ProxyMode = 'forwarding' | 'refusing' | 'hanging';

/** A TCP proxy on loopback in front of an emulator, closed when the calling test finishes. */
export async function startFaultProxy(emulatorPort: number) {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  function applyMode(socket: Socket) {
    if (mode === 'refusing') socket.destroy();
    else if (mode === 'hanging') socket.pause();
    else socket.resume();
  }

  function forwardBytes(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (bytes) => destination.write(bytes));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
    applyMode(source);
  }

  const server = createServer((client) => {
    if (mode === 'refusing') return void client.resetAndDestroy();
    const emulator = connect(emulatorPort, LOOPBACK_HOST);
    forwardBytes(client, emulator);
    forwardBytes(emulator, client);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    sockets.forEach(applyMode);
  }

  onTestFinished(() => {
    setMode('refusing');
    server.close();
  });
  return { port: server.address().port, setMode };
}
