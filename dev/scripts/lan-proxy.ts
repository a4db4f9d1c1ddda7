import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../emulators/emulator-config';

/** Forwards the emulators' ports on this computer's network addresses to loopback. */
export function exposeEmulatorsOnLan(): void {
  const addresses = Object.values(networkInterfaces())
    .flatMap((interfaces) => interfaces ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);

  for (const { address } of addresses) {
    for (const port of Object.values(EMULATOR_PORTS)) {
      // On an error, pipeline destroys both sockets, and the phone reconnects.
      createServer((socket) =>
        pipeline(socket, connect(port, LOOPBACK_HOST), socket, () => {}),
      ).listen(port, address);
    }
  }
}
