import path from 'node:path';

// This file and the built server (backend/dist/cli) are both three folders below the package's root.
export const packageRoot = path.resolve(import.meta.dirname, '../../..');
export const migrationsDir = path.join(packageRoot, 'backend/prisma/migrations');
export const webBuildDir = path.join(packageRoot, 'mobile-app/dist');
