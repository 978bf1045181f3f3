import { chmod, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { clusterFolder, clusterLog, clusterPid } from '../../src/db/embedded-cluster.ts';
import { findPrograms } from '../../src/db/embedded-programs.ts';
import { startEmbeddedDatabase } from '../../src/db/embedded.ts';
import { embeddedIn, privateFolder, query } from './scratch.ts';

describe('the embedded database', () => {
  it('runs in a deep, private folder with a Korean name, off the network, and logs no data', async () => {
    const dataDir = path.join(await privateFolder(), '햇님 유치원 & 100%', 'x'.repeat(100));
    const { url } = await embeddedIn(dataDir);
    expect(await query(url, `SELECT length('김하늘'), current_setting('listen_addresses') AS tcp`)).toEqual([
      { length: 3, tcp: '' },
    ]);
    await expect(query(url, `SELECT '김하늘'::uuid`)).rejects.toThrow('김하늘');
    expect(await readFile(clusterLog(dataDir), 'utf8')).not.toContain('김하늘');
  });

  it('is shared by those who start together, and stopped by the last to leave', async () => {
    const dataDir = await privateFolder();
    const [first, ...others] = await Promise.all([1, 2, 3].map(() => embeddedIn(dataDir)));
    await first!.stop();
    expect(await query(others[0]!.url, 'SELECT 1 AS one')).toEqual([{ one: 1 }]);
    await Promise.all(others.map((database) => database.stop()));
    expect(await clusterPid(dataDir)).toBeUndefined();
  });

  it('comes back at the same address with its rows when it is killed', async () => {
    const dataDir = await privateFolder();
    const { url } = await embeddedIn(dataDir);
    await query(url, 'CREATE TABLE kept AS SELECT 7 AS n');
    const pid = await clusterPid(dataDir);
    process.kill(pid!, 'SIGKILL');
    await expect.poll(() => query(url, 'TABLE kept')).toEqual([{ n: 7 }]);
    expect(await clusterPid(dataDir)).not.toBe(pid);
  });

  it.runIf(process.platform === 'linux')(
    'starts when its lock names a process that is something else',
    async () => {
      const [dataDir, otherDir] = [await privateFolder(), await privateFolder()];
      await (await embeddedIn(dataDir)).stop();
      const other = await embeddedIn(otherDir);
      await writeFile(path.join(clusterFolder(dataDir), 'postmaster.pid'), `${await clusterPid(otherDir)}\n`);
      await (await embeddedIn(dataDir)).stop();
      expect(await query(other.url, 'SELECT 1 AS one')).toEqual([{ one: 1 }]);
    },
  );

  it('says why it cannot start, and what to do with the files of another major version', async () => {
    const dataDir = await privateFolder();
    await (await embeddedIn(dataDir)).stop();
    await writeFile(path.join(clusterFolder(dataDir), 'postgresql.auto.conf'), 'work_mem = plenty\n');
    await expect(startEmbeddedDatabase(dataDir)).rejects.toThrow(/DATA_DIR[^]*work_mem/);
    await writeFile(path.join(clusterFolder(dataDir), 'PG_VERSION'), '17\n');
    await expect(startEmbeddedDatabase(dataDir)).rejects.toThrow(
      /DATA_DIR is from PostgreSQL 17[^]*incompatible[^]*backup[^]*restore/,
    );
  });

  it('takes an installed PostgreSQL 18 before the copy from npm, and passes over other versions', async () => {
    async function install(version: string) {
      const binDir = await privateFolder();
      await chmod(binDir, 0o755);
      for (const name of ['initdb', 'postgres'])
        await writeFile(path.join(binDir, name), `#!/bin/sh\necho '${name} (PostgreSQL) ${version}'`, {
          mode: 0o755,
        });
      return binDir;
    }
    const [older, current] = [await install('15.18'), await install('18.6')];
    onTestFinished(() => void vi.unstubAllEnvs());
    vi.stubEnv('PATH', [older, current, process.env.PATH].join(path.delimiter));
    expect((await findPrograms()).binDir).toBe(current);
  });
});
