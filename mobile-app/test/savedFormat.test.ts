import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { post, schoolClass } from '@school-family/contract';
import { z } from 'zod';
import { FORMAT } from '@/features/offline/persistence';

const keptReplies = [schoolClass, post];

test('every query that is kept on the device has its reply listed here', () => {
  const found = execFileSync('grep', ['-rh', 'persist: true', `${__dirname}/../src`], { encoding: 'utf8' });
  expect(found.trim().split('\n')).toHaveLength(keptReplies.length);
});

test('FORMAT is the hash of their shapes: when this fails, give it the expected value', () => {
  const shapes = JSON.stringify(
    keptReplies.map((reply) => z.toJSONSchema(reply, { unrepresentable: 'any' })),
  );
  expect(FORMAT).toBe(createHash('sha256').update(shapes).digest('hex').slice(0, 8));
});
