import { once } from 'node:events';
import { createServer, get, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const BASE_PATH = '/apps/drums/';

/** Serves the build at `upstreamUrl` from another origin and sub-path, under a test's control. */
export class StaticHost {
  /** Paths relative to the app of the requests that were answered. */
  readonly servedPaths: string[] = [];
  /** Changes response bodies by path, to simulate another release. */
  readonly rewrites = new Map<string, (body: Buffer) => Buffer | string>();
  /** While this returns false, connections are dropped. */
  isReachable = () => true;
  latencyMs = 0;
  private readonly server = createServer((request, response) => this.respond(request, response));

  constructor(private readonly upstreamUrl: string) {}

  /** Returns the app's URL. */
  async listen() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}${BASE_PATH}`;
  }

  close() {
    this.server.close();
    this.server.closeAllConnections();
  }

  private async respond(request: IncomingMessage, response: ServerResponse) {
    if (!this.isReachable()) return response.destroy();
    const path = request.url!.slice(BASE_PATH.length);
    this.servedPaths.push(path);
    const [upstream] = await once(get(this.upstreamUrl + path), 'response');
    const body = await buffer(upstream);
    if (this.latencyMs > 0) await sleep(this.latencyMs);
    response.writeHead(upstream.statusCode, { 'content-type': upstream.headers['content-type'] });
    response.end(this.rewrites.get(path)?.(body) ?? body);
  }
}
