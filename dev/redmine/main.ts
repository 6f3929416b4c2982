import express, { Router } from 'express';
import { addDemoIssues } from './addDemoIssues';
import { createIssueRouter } from './createIssueRouter';
import { DEMO_REDMINE_PORT, DEMO_REDMINE_URL } from './demoAddress';
import { directoryRouter } from './directoryRouter';
import { IssueStore } from './IssueStore';

const routersByBusinessId = new Map<string, Router>();

/** Each business gets its own issues at its first request, so that seeded copies do not affect each other. */
function getBusinessRouter(businessId: string): Router {
  const existingRouter = routersByBusinessId.get(businessId);
  if (existingRouter) return existingRouter;

  const store = new IssueStore();
  const router = Router().use(directoryRouter, createIssueRouter(store));
  addDemoIssues(store);
  routersByBusinessId.set(businessId, router);
  return router;
}

express()
  .get('/', (_request, response) => response.send('Fake Redmine'))
  .use('/:businessId', (request, response, next) =>
    getBusinessRouter(request.params.businessId)(request, response, next),
  )
  .listen(DEMO_REDMINE_PORT, '127.0.0.1', (error) => {
    if (error) throw error;
    console.log(`The fake Redmine is listening at ${DEMO_REDMINE_URL}.`);
  });
