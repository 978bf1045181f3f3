import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface Linked {
  pods?: { podspecDir: string }[];
  projects?: { sourceDir: string }[];
}

function namesDeclaredIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(?:kt|swift)$/.test(file) && !/test/i.test(file))
    .flatMap((file) => [
      ...readFileSync(path.join(folder, file), 'utf8').matchAll(
        /(?:\bName\(|(?:moduleName|NAME)(?:: String)? = )"(\w+)"/g,
      ),
    ])
    .map(([, name]) => name!);
}

/** The Expo modules that a native build would hold, by the names that their Kotlin or Swift source declares. */
export function linkedModules(platform: 'android' | 'ios'): Set<string> {
  const command = [require.resolve('expo/bin/autolinking'), 'resolve', '--json'];
  const options = ['--platform', platform === 'ios' ? 'apple' : platform];
  const { modules }: { modules: Linked[] } = JSON.parse(
    execFileSync(process.execPath, [...command, ...options], { encoding: 'utf8' }),
  );
  const folders = modules.flatMap(({ pods = [], projects = [] }) => [
    ...pods.map(({ podspecDir }) => podspecDir),
    ...projects.map(({ sourceDir }) => sourceDir),
  ]);
  return new Set(folders.flatMap(namesDeclaredIn));
}
