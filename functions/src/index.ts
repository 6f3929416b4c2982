import { FUNCTIONS_REGION } from '@kezek/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { signInWithPin } from './auth/signInWithPin';
import { createHttpApp } from './http/createHttpApp';
import type { Backend } from './pipeline/context';
import { runCommand } from './pipeline/runCommand';
import { throwCallableError } from './pipeline/throwCallableError';
import { runTaskCommand } from './tasks';

setGlobalOptions({ region: FUNCTIONS_REGION });
initializeApp();

const backend: Backend = { firestore: getFirestore(), getNowMs: Date.now };

export const signIn = onCall((request) => signInWithPin(backend, getAuth(), request.data).catch(throwCallableError));

export const executeCommand = onCall({ minInstances: 1 }, (request) =>
  runCommand(backend, request.auth?.token, request.data).catch(throwCallableError),
);

export const executeTaskCommand = onCall((request) =>
  runTaskCommand(backend, request.auth?.token, request.data).catch(throwCallableError),
);

export const handleHttpRequest = onRequest({ minInstances: 1 }, createHttpApp(backend, getAuth()));
