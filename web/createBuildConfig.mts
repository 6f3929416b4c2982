import { join } from 'node:path';
import type { UserConfig } from 'vite';

/** Builds `admin.html` and `guest.html` of `rootDirectory` into the directory that `handleHttpRequest` serves. */
export function createBuildConfig(rootDirectory: string): UserConfig {
  return {
    base: './',
    publicDir: join(import.meta.dirname, 'public'),
    // Vite's default also reads `jsnext:main`, which selects a second copy of Moment that has no locales.
    resolve: { mainFields: ['browser', 'module'] },
    build: {
      outDir: join(import.meta.dirname, '../functions/lib/web'),
      emptyOutDir: true,
      // The console is one chunk. The guest page has its own size test.
      chunkSizeWarningLimit: 2000,
      rollupOptions: {
        input: [join(rootDirectory, 'admin.html'), join(rootDirectory, 'guest.html')],
        onwarn(warning, reportWarning) {
          // "use client" in React libraries has no meaning in a client-only build.
          if (warning.code !== 'MODULE_LEVEL_DIRECTIVE') reportWarning(warning);
        },
      },
    },
  };
}
