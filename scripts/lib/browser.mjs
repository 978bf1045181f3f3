import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { machine } from 'node:os';
import path from 'node:path';
import { unpackDebianPackages } from './debian.mjs';
import { root, run } from './shell.mjs';

const unpacked = path.join(root, 'node_modules/.cache/browser');
const launcher = path.join(unpacked, 'chromium');

const LAUNCHER = `#!/bin/sh
here=$(dirname "$0")
export LD_LIBRARY_PATH="$here/LIBRARIES:$here/usr/LIBRARIES:$here/usr/LIBRARIES/pulseaudio"
export FONTCONFIG_FILE="$here/fonts.conf"
exec "$here/usr/lib/chromium/chromium" "$@"
`;
const FONTS = `<fontconfig>
  <dir prefix="relative">usr/share/fonts</dir>
  <cachedir>${unpacked}/font-cache</cachedir>
</fontconfig>
`;

/** The path of a Chromium for the browser tests: one that is here already, Debian's, or else Playwright's. */
export async function findOrInstallBrowser() {
  const onPath = ['chromium', 'google-chrome'].flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH || [...onPath, launcher].find(existsSync);
  if (found) return found;

  if (existsSync('/etc/os-release') && /^ID=debian$/m.test(readFileSync('/etc/os-release', 'utf8'))) {
    console.error('Fetching Chromium into node_modules…');
    unpackDebianPackages(['chromium', 'fonts-nanum'], unpacked);
    const libraries = `lib/${machine()}-linux-gnu`;
    writeFileSync(path.join(unpacked, 'fonts.conf'), FONTS);
    writeFileSync(launcher, LAUNCHER.replaceAll('LIBRARIES', libraries), { mode: 0o755 });
    return launcher;
  }
  run('playwright', [
    'install',
    'chromium',
    '--no-shell',
    ...(process.getuid() === 0 ? ['--with-deps'] : []),
  ]);
  return (await import('@playwright/test')).chromium.executablePath();
}
