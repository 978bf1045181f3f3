import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { packageRoot } from '../../src/config/paths.ts';
import { BACKUP_PASSPHRASE, privateFolder, serving, smsSink } from '../operations/scratch.ts';
import { runCommand } from '../support/command.ts';
import { uploadDocument } from '../support/documents.ts';
import { createClass, download, uploadPhoto } from '../support/everyday.ts';
import { hwp } from '../support/hwp.ts';

const npm = (cwd: string, ...args: string[]) => promisify(execFile)('npm', args, { cwd });

const installs = {
  async 'a packed file'(folder: string) {
    await npm(packageRoot, 'pack', '--pack-destination', folder);
    // Newer releases of npm skip install scripts, so nothing may rest on one.
    await npm(
      folder,
      'install',
      '--ignore-scripts',
      '--no-audit',
      `./${manifest.name}-${manifest.version}.tgz`,
    );
  },
  git: (folder: string) => npm(folder, 'install', '--no-audit', `git+file://${packageRoot}`),
};

it.each(Object.entries(installs))(
  'works when it is installed from %s',
  { timeout: 1_800_000 },
  async (_source, install) => {
    const [folder, sms] = [await privateFolder(), await smsSink()];
    await writeFile(path.join(folder, 'package.json'), '{}');
    await install(folder);
    const program = path.join(folder, 'node_modules/.bin/school-family');
    const settings = { DATA_DIR: path.join(folder, 'data'), SMS_URL: sms.url, BACKUP_PASSPHRASE };

    const { url } = await serving(settings, program);
    const page = String(await download(url, '/app/invitations'));
    const scripts = await Promise.all(
      [...page.matchAll(/<script src="([^"]+)"/g)].map(([, link]) => download(url, link!)),
    );
    const assets = new Set(scripts.join().match(/(?<=")\/app\/assets\/[^"]+/g));
    expect(assets.size).toBeGreaterThan(0);
    for (const asset of assets) await download(url, asset);

    const teacher = await sms.signIn(url);
    await createClass(teacher);
    const photo = await uploadPhoto(teacher);
    expect(await download(url, photo.url)).toHaveLength(photo.sizeBytes);
    expect(await uploadDocument(teacher)).toMatchObject({ pageCount: 2 });
    expect(await uploadDocument(teacher, hwp([['가정통신문']]), '안내.hwp')).toMatchObject({ pageCount: 1 });
    expect(await runCommand(['backup', path.join(folder, 'backups')], settings, program)).toMatchObject({
      exitCode: 0,
    });
  },
);
