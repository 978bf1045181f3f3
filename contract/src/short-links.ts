// A Korean text holds 90 bytes, so a link in one is a letter and an id in base 62, such as /p/2CxvNhq7dyrp0wEoRKVf1b.

const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const BASE = BigInt(DIGITS.length);
const LENGTH = 22;

export function shortPath(target: 'post' | 'request', id: string): string {
  let code = '';
  for (let rest = BigInt(`0x${id.replace(/-/g, '')}`); code.length < LENGTH; rest /= BASE)
    code = DIGITS.charAt(Number(rest % BASE)) + code;
  return `/${target.charAt(0)}/${code}`;
}

/** The app's own address for a short path, such as `/posts/<id>`. Null for any other path. */
export function expandShortPath(path: string): string | null {
  const [, letter, code] = /^\/([pr])\/([0-9A-Za-z]{22})(?![0-9A-Za-z])/.exec(path) ?? [];
  if (!code) return null;
  const value = Array.from(code).reduce(
    (sum, digit) => sum * BASE + BigInt(DIGITS.indexOf(digit)),
    BigInt(0),
  );
  const groups = /^(.{8})(.{4})(.{4})(.{4})(.{12})$/.exec(value.toString(16).padStart(32, '0'));
  return groups && `/${letter === 'p' ? 'posts' : 'requests'}/${groups.slice(1).join('-')}`;
}
