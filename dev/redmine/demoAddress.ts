export const DEMO_REDMINE_PORT = 3390;
export const DEMO_REDMINE_URL = `http://127.0.0.1:${DEMO_REDMINE_PORT}`;
