import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * `reset` closes every connection; `blackhole` discards all traffic and closes nothing;
 * `dropReplies` delivers a request, then closes the connection instead of returning the reply.
 */
type ProxyMode = 'forward' | 'reset' | 'blackhole' | 'dropReplies';

/** A loopback proxy in front of one emulator, for cutting a connection for real. */
export class TcpProxy {
  onReply?: (chunk: Buffer) => void;
  private mode: ProxyMode = 'forward';
  private stalledSockets = new Set<Socket>();
  private readonly clientSockets = new Set<Socket>();
  private readonly server = createServer((client) => this.handleConnection(client));
  private readonly targetPort: number;

  constructor(targetPort: number) {
    this.targetPort = targetPort;
  }

  get port() {
    return (this.server.address() as AddressInfo).port;
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  stop() {
    this.setMode('reset');
    this.server.close();
  }

  setMode(mode: ProxyMode) {
    // A connection that has lost bytes cannot continue.
    if (mode === 'reset' || this.mode === 'blackhole') this.clientSockets.forEach((socket) => socket.destroy());
    this.mode = mode;
  }

  /** Discards the traffic of the open connections and forwards new ones, as a change of network does. */
  stallOpenConnections() {
    this.stalledSockets = new Set(this.clientSockets);
  }

  private handleConnection(client: Socket) {
    if (this.mode === 'reset') {
      client.resetAndDestroy();
      return;
    }

    const getMode = () => (this.stalledSockets.has(client) ? 'blackhole' : this.mode);
    const upstream = connect({ port: this.targetPort, host: '127.0.0.1', noDelay: true });
    this.clientSockets.add(client.setNoDelay());

    client.on('data', (chunk) => getMode() !== 'blackhole' && upstream.write(chunk));
    client.on('error', () => client.destroy());
    client.on('close', () => {
      this.clientSockets.delete(client);
      upstream.destroy();
    });

    upstream.on('data', (chunk) => {
      this.onReply?.(chunk);
      if (getMode() === 'forward') client.write(chunk);
      if (getMode() === 'dropReplies') client.destroy();
    });
    upstream.on('error', () => client.destroy());
    upstream.on('end', () => getMode() !== 'blackhole' && client.end());
  }
}
