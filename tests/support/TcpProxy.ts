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

  private handleConnection(client: Socket) {
    if (this.mode === 'reset') {
      client.resetAndDestroy();
      return;
    }

    const upstream = connect({ port: this.targetPort, host: '127.0.0.1', noDelay: true });
    this.clientSockets.add(client.setNoDelay());

    client.on('data', (chunk) => this.mode !== 'blackhole' && upstream.write(chunk));
    client.on('error', () => client.destroy());
    client.on('close', () => {
      this.clientSockets.delete(client);
      upstream.destroy();
    });

    upstream.on('data', (chunk) => {
      this.onReply?.(chunk);
      if (this.mode === 'forward') client.write(chunk);
      if (this.mode === 'dropReplies') client.destroy();
    });
    upstream.on('error', () => client.destroy());
    upstream.on('end', () => this.mode !== 'blackhole' && client.end());
  }
}
