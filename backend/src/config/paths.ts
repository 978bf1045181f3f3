import path from 'node:path';

// The bundle in backend/dist/cli lies as deep as this file, so one rule finds the root from both.
export const packageRoot = path.resolve(import.meta.dirname, '../../..');
export const migrationsDir = path.join(packageRoot, 'backend/prisma/migrations');
export const webBuildDir = path.join(packageRoot, 'mobile-app/dist');
