import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type NextFunction, type Request, type Response } from 'express';
import { createIssueRouter } from './createIssueRouter';
import { directoryRouter } from './directoryRouter';
import { IssueStore } from './IssueStore';

/**
 * `unavailable` responds to everything with 503, and `rejectUploads` to an upload with 413. The other two close the
 * connection on a write to an issue: `dropWrites` before the write is applied, and `dropWriteReplies` after.
 */
type FakeRedmineFault = 'unavailable' | 'rejectUploads' | 'dropWrites' | 'dropWriteReplies';

/** The part of Redmine's REST API that Kezek uses, on a free loopback port. tests/contract holds it to the real one. */
export class FakeRedmine {
  readonly store = new IssueStore();
  fault: FakeRedmineFault | null = null;
  requestCount = 0;
  private readonly server: Server = createServer(
    express().use(this.injectFault.bind(this), directoryRouter, createIssueRouter(this.store)),
  );

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<this> {
    // An unreferenced server does not keep a test process alive.
    await once(this.server.listen(0, '127.0.0.1').unref(), 'listening');
    return this;
  }

  private injectFault(request: Request, response: Response, next: NextFunction): unknown {
    const isIssueWrite = request.method !== 'GET' && request.path.startsWith('/issues');
    this.requestCount += 1;

    if (this.fault === 'unavailable') return response.status(503).send('<h1>Service Unavailable</h1>');
    if (this.fault === 'rejectUploads' && request.path === '/uploads.json') return response.status(413).end();
    if (this.fault === 'dropWrites' && isIssueWrite) return response.destroy();
    if (this.fault === 'dropWriteReplies' && isIssueWrite) response.end = () => response.destroy();
    return next();
  }
}
