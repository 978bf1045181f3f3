import { describe, expect, it, vi } from 'vitest';
import { ConsoleSms } from '../../src/gateways/sms/console.sms.ts';
import { HttpSms } from '../../src/gateways/sms/http.sms.ts';
import { smsSink } from './scratch.ts';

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
    await new HttpSms({ url: sink.url.replace('//', '//school:p%40ss@') }).send(to, text);
    expect(sink.texts).toEqual([{ to, text, authorization: `Basic ${btoa('school:p@ss')}` }]);
  });

  it('rejects when the gateway refuses or hangs', async () => {
    const sink = await smsSink();
    sink.behaviour = 'fail';
    await expect(new HttpSms(sink).send(to, text)).rejects.toThrow('answered 502');
    sink.behaviour = 'hang';
    await expect(new HttpSms(sink, 50).send(to, text)).rejects.toThrow('timeout');
  });
});
