import { existsSync } from 'node:fs';
import { chmod, cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const checkout = path.resolve(import.meta.dirname, '../..');
const SHIPPED = ['package.json', 'backend/dist', 'backend/prisma/migrations', 'mobile-app/dist'];

/** A run serves its own copy of the build, so that building again meanwhile does not break it. */
export default async function copyBuild() {
  const missing = SHIPPED.find((name) => !existsSync(path.join(checkout, name)));
  if (missing) throw new Error(`${missing} is missing. Run "npm run build" first.`);

  const copy = await mkdtemp(path.join(tmpdir(), 'school-family-e2e-'));
  // Under root, PostgreSQL runs as another user, who has to reach its folder in here.
  await chmod(copy, 0o755);
  for (const name of SHIPPED) await cp(path.join(checkout, name), path.join(copy, name), { recursive: true });
  await symlink(path.join(checkout, 'node_modules'), path.join(copy, 'node_modules'));
  process.env.E2E_BUILD = copy;
  return () => rm(copy, { recursive: true, force: true });
}
