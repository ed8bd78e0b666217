import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Event } from '@sentry/core';

/** Stands for a user's text, and must appear in no request. */
export const MARKER = 'Zq7Marker';

/** A loopback server that receives Sentry envelopes. */
export class SentryServer {
  /** The URL, headers and body of every request, accepted or not. */
  readonly requests: string[] = [];
  readonly acceptedEvents: Event[] = [];
  /** Returns the HTTP status for an event, or null to drop the connection. */
  getStatus: (event: Event) => number | null = () => 200;

  private readonly server = createServer(async (request, response) => {
    const body = await text(request);
    this.requests.push([request.url, ...request.rawHeaders, body].join('\n'));
    const event: Event = JSON.parse(body.split('\n')[2]!);
    const status = this.getStatus(event);
    if (status === null) return void response.destroy();
    if (status === 200) this.acceptedEvents.push(event);
    response.writeHead(status, { 'Access-Control-Allow-Origin': '*', 'Retry-After': '120' }).end();
  });

  /** Returns the DSN. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://key@127.0.0.1:${(this.server.address() as AddressInfo).port}/1`;
  }

  stop(): void {
    this.server.closeAllConnections();
    this.server.close();
  }

  listAcceptedTypes(): (string | undefined)[] {
    return this.acceptedEvents.map((event) => event.exception?.values?.at(-1)?.type);
  }
}
