import { appendFile, readdir } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { FileJournal } from '../../src/gateways/journal/file.journal.ts';
import { ConsoleSms } from '../../src/gateways/sms/console.sms.ts';
import { HttpSms } from '../../src/gateways/sms/http.sms.ts';
import { privateFolder, smsSink } from './scratch.ts';

const [to, text] = ['+821012345678', '인증번호 "123456"\n둘째 줄'];

describe('SMS', () => {
  it('prints one line, with all but four digits masked', async () => {
    const write = vi.spyOn(process.stdout, 'write').mockReturnValueOnce(true);
    await new ConsoleSms().send(to, text);
    expect(write).toHaveBeenCalledWith('SMS to ***-****-5678: 인증번호 "123456" 둘째 줄\n');
    write.mockRestore();
  });

  it('posts JSON, with the credentials in the URL as basic authentication', async () => {
    const sink = await smsSink();
    await new HttpSms(sink.url.replace('//', '//school:p%40ss@')).send(to, text);
    expect(sink.texts).toEqual([{ to, text, authorization: `Basic ${btoa('school:p@ss')}` }]);
  });

  it('rejects when the gateway refuses or hangs', async () => {
    const sink = await smsSink();
    sink.behaviour = 'fail';
    await expect(new HttpSms(sink.url).send(to, text)).rejects.toThrow('answered 502');
    sink.behaviour = 'hang';
    await expect(new HttpSms(sink.url, 50).send(to, text)).rejects.toThrow('timeout');
  });
});

describe('the journal', () => {
  const entry = (postId: string) => ({ kind: 'post_deleted', postId }) as const;
  const idsIn = async (folder: string, since = new Date(0)) =>
    (await new FileJournal(folder).readSince(since)).map((line) => 'postId' in line && line.postId);

  it('keeps what several writers append at once', async () => {
    const folder = await privateFolder();
    const writers = [new FileJournal(folder), new FileJournal(folder)];
    const ids = Array.from({ length: 40 }, (_, n) => `post ${n}`);
    await Promise.all(ids.map((id, n) => writers[n % 2]!.append([entry(id)])));
    expect((await idsIn(folder)).sort()).toEqual(ids.sort());
    expect(await idsIn(folder, new Date(Date.now() + 1))).toEqual([]);
  });

  it('loses nothing else to a write that was cut short', async () => {
    const folder = await privateFolder();
    const journal = new FileJournal(folder);
    await journal.append([entry('before')]);
    await appendFile(`${folder}/${(await readdir(folder))[0]}`, '\n{"at":"20');
    await journal.append([entry('after')]);
    expect(await idsIn(folder)).toEqual(['before', 'after']);
  });
});
