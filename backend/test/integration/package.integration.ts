import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { packageRoot } from '../../src/config/paths.ts';
import { privateFolder, serving, smsSink } from '../operations/scratch.ts';
import { runCommand } from '../support/command.ts';
import { download, uploadPhoto } from '../support/everyday.ts';

const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd });

it('serves the app and the API when it is packed and installed elsewhere', { timeout: 900_000 }, async () => {
  const [folder, sms] = [await privateFolder(), await smsSink()];
  await npm(packageRoot, 'pack', '--pack-destination', folder);
  await writeFile(path.join(folder, 'package.json'), '{}');
  // Newer releases of npm skip install scripts, so nothing may rest on one.
  await npm(
    folder,
    'install',
    '--ignore-scripts',
    '--no-audit',
    `./${manifest.name}-${manifest.version}.tgz`,
  );
  const program = path.join(folder, 'node_modules/.bin/school-family');
  const settings = { DATA_DIR: path.join(folder, 'data'), SMS_URL: sms.url };

  const { url } = await serving(settings, program);
  const page = String(await download(url, '/app/invitations'));
  const script = String(await download(url, /<script src="([^"]+)"/.exec(page)![1]!));
  const assets = new Set(script.match(/(?<=")\/app\/assets\/[^"]+/g));
  expect(assets.size).toBeGreaterThan(0);
  for (const asset of assets) await download(url, asset);
  const photo = await uploadPhoto(await sms.signIn(url));
  expect(await download(url, photo.url)).toHaveLength(photo.sizeBytes);
  expect(await runCommand(['backup', path.join(folder, 'backups')], settings, program)).toMatchObject({
    exitCode: 0,
  });
});
