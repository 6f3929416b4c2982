import { defineConfig, loadEnv } from 'vite';
import { createBuildConfig } from './createBuildConfig.mts';

const REQUIRED_SETTINGS = ['VITE_FIREBASE_API_KEY', 'VITE_FIREBASE_PROJECT_ID'];

export default defineConfig(({ mode }) => {
  const settings = loadEnv(mode, import.meta.dirname);

  for (const name of REQUIRED_SETTINGS) {
    if (!settings[name]) throw new Error(`The setting ${name} is missing. Set it in web/.env before building.`);
  }
  return createBuildConfig(import.meta.dirname);
});
