import { Router } from 'express';
import type { Auth } from 'firebase-admin/auth';
import type { Backend } from '../pipeline/context';

export function createPhotoRouter(_backend: Backend, _auth: Auth): Router {
  return Router();
}
