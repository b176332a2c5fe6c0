import { once } from 'node:events';
import { connect } from 'node:net';
import { CommandError } from '../apps/server/src/run-command.ts';

/** Connects instead of binding, because macOS and Windows allow a wildcard bind beside a loopback listener. */
export async function checkPortIsFree(settingName: string, port: number): Promise<void> {
  const socket = connect(port, 'localhost');
  const isInUse = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  if (isInUse) {
    throw new CommandError(
      `Port ${port} is in use: stop the process that listens on it, or set ${settingName} to another port.`,
    );
  }
}
