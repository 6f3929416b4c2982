import { deleteApp, getApps } from 'firebase-admin/app';

jest.setTimeout(60_000);

afterAll(() => Promise.all(getApps().map(deleteApp)));
