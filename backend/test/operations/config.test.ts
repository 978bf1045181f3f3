import { stat, writeFile } from 'node:fs/promises';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config/config.ts';
import { OperatorError } from '../../src/config/operator-error.ts';
import { loadSecret, secretFile } from '../../src/config/secret.ts';
import { settingsSchema } from '../../src/config/settings.ts';
import { privateFolder } from './scratch.ts';

describe('settings', () => {
  it('needs none, and takes an empty one as unset', () => {
    const config = loadConfig({ PORT: '', DATABASE_URL: ' ' });
    expect(config).toMatchObject({ port: 3000, databaseUrl: undefined, trustProxy: false, s3: undefined });
    expect(config.publicUrl).toMatch(/^http:\/\/.+:3000$/);
    expect(config.journalDir).toBe(`${config.dataDir}/journal`);
  });

  it('reads values as operators write them', () => {
    const config = loadConfig({
      PUBLIC_URL: ' HTTP://School.test:80/ ',
      CODES_PER_DAY: '7',
      TRUST_PROXY: '2',
    });
    expect(config).toMatchObject({
      publicUrl: 'http://school.test',
      trustProxy: 2,
      caps: { codesPerDay: 7 },
    });
    expect(loadConfig({ TRUST_PROXY: 'loopback, 10.0.0.0/8' }).trustProxy).toBe('loopback, 10.0.0.0/8');
    expect(loadConfig({ HOST: '::1', PORT: '81' }).publicUrl).toBe('http://[::1]:81');
  });

  it.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ PORT: '65536' }, 'PORT'],
    [{ PUBLIC_URL: 'school.test' }, 'PUBLIC_URL'],
    [{ PUBLIC_URL: 'http://school.test/app' }, 'PUBLIC_URL'],
    [{ PUBLIC_URL: 'https://school.test' }, 'SMS_URL'],
    [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
    [{ DATABASE_URL: 'postgresql://me:pass#word@db/school' }, 'DATABASE_URL'],
    [{ SMS_URL: 'ftp://sms.test' }, 'SMS_URL'],
    [{ SMS_URL: 'http://a.test', KANNEL_URL: 'http://b.test' }, 'KANNEL_URL'],
    [{ TRUST_PROXY: 'nginx' }, 'TRUST_PROXY'],
    [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL'],
    [{ S3_BUCKET: 'media' }, 'S3_ENDPOINT'],
    [{ SERVER_SECRET: 'secret' }, 'SERVER_SECRET'],
    [{ FOLLOW_UP_GAP_HOURS: '-1' }, 'FOLLOW_UP_GAP_HOURS'],
  ])('refuses %j and names %s', (env, name) => {
    expect(() => loadConfig(env)).toThrow(name);
  });

  it('names every bad setting at once, without repeating a value', () => {
    const load = () => loadConfig({ PORT: 'x', DATABASE_URL: 'mysql://me:hunter2@db' });
    expect(load).toThrow(/PORT[^]*DATABASE_URL/);
    expect(load).not.toThrow(/hunter2/);
  });

  it('accepts any value or refuses it by name', () => {
    const names = fc.constantFrom(...Object.keys(settingsSchema.shape));
    const property = fc.property(names, fc.oneof(fc.string(), fc.webUrl()), (name, value) => {
      try {
        loadConfig({ [name]: value });
      } catch (error) {
        expect(error).toBeInstanceOf(OperatorError);
        expect((error as Error).message).toContain(name.startsWith('S3_') ? 'S3_' : name);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('the secret', () => {
  it('is made once, for its owner only, however many start together', async () => {
    const dataDir = `${await privateFolder()}/new`;
    const secrets = await Promise.all(Array.from({ length: 20 }, () => loadSecret({ dataDir })));
    expect(new Set(secrets.map(String)).size).toBe(1);
    expect((await stat(secretFile(dataDir))).mode & 0o777).toBe(0o600);
    expect(await loadSecret({ dataDir: await privateFolder() })).not.toEqual(secrets[0]);
  });

  it('is not replaced when its file is damaged', async () => {
    const dataDir = await privateFolder();
    await writeFile(secretFile(dataDir), '');
    await expect(loadSecret({ dataDir })).rejects.toThrow('damaged');
  });
});
