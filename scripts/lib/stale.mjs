import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './shell.mjs';

const NOT_SOURCE = /^(\..*|node_modules|dist|test|README\.md|expo-env\.d\.ts|.*\.(log|tsbuildinfo))$/;

function addToHash(hash, name) {
  const file = path.join(root, name);
  if (!statSync(file).isDirectory()) return hash.update(`${name}\0`).update(readFileSync(file));
  const children = readdirSync(file).filter((child) => !NOT_SOURCE.test(child));
  for (const child of children.sort()) addToHash(hash, path.join(name, child));
  return hash;
}

/** Calls `build` unless the output folder was built from exactly these sources. */
export async function buildIfStale(output, sources, build) {
  const stampFile = path.join(root, output, '.built-from');
  const stamp = [...sources, 'package-lock.json'].reduce(addToHash, createHash('sha256')).digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  await build();
  writeFileSync(stampFile, stamp);
}
