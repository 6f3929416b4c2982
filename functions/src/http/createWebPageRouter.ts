import { Router } from 'express';

export function createWebPageRouter(): Router {
  return Router();
}
