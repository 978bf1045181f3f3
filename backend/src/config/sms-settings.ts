import path from 'node:path';
import { z } from 'zod';

export interface SmsRequest {
  url: string;
  body?: string;
  headers?: Record<string, string>;
  success?: RegExp;
}

export type SmsConfig = SmsRequest | { kannelUrl: string } | { module: string };

export const PLACEHOLDER = /\{\{ *(to|national|text) *\}\}/g;

export const webUrl = z.url({
  protocol: /^https?$/,
  error: 'must start with http:// or https://',
  abort: true,
});

function parsedBy<T>(parse: (text: string) => T, message: string): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

const body = z
  .string()
  .regex(/\{\{ *text *\}\}/, 'must hold {{text}}')
  .regex(/\{\{ *(to|national) *\}\}/, 'must hold {{to}} or {{national}}')
  .refine(
    (text) => !text.replace(PLACEHOLDER, '').includes('{{'),
    'can fill in only {{to}}, {{national}} and {{text}}',
  )
  .pipe(
    parsedBy((text) => {
      if (text.startsWith('{')) JSON.parse(text);
      return text;
    }, 'starts with { and so must be JSON, with each {{…}} inside quotes'),
  );

const headers = parsedBy(
  (text) => Object.fromEntries(new Headers(z.record(z.string(), z.coerce.string()).parse(JSON.parse(text)))),
  'must be a JSON object of headers, such as {"X-Api-Key": "abc"}',
);

export const smsSettings = z.object({
  SMS_URL: webUrl.optional(),
  SMS_BODY: body.optional(),
  SMS_HEADERS: headers.optional(),
  SMS_SUCCESS: parsedBy((text) => new RegExp(text), 'must be a regular expression').optional(),
  SMS_MODULE: z.string().optional(),
  KANNEL_URL: webUrl.optional(),
});

export function smsConflicts(variables: Record<string, string>): string[] {
  const setOf = (...names: string[]): string[] => names.filter((name) => variables[name]);
  const gateways = setOf('SMS_URL', 'SMS_MODULE', 'KANNEL_URL');
  const problems = variables.SMS_URL
    ? []
    : setOf('SMS_BODY', 'SMS_HEADERS', 'SMS_SUCCESS').map((name) => `${name} needs SMS_URL`);
  if (gateways.length > 1) problems.push(`${gateways.join(' and ')} are set together; keep one`);
  if (gateways.length === 0 && /^https:/i.test(variables.PUBLIC_URL ?? ''))
    problems.push(
      'PUBLIC_URL is https, so set SMS_URL, SMS_MODULE or KANNEL_URL: sign-in codes would reach nobody',
    );
  if (variables.SMS_BODY && !variables.SMS_SUCCESS)
    problems.push('SMS_SUCCESS is needed with SMS_BODY, since most gateways report a failure inside a 200');
  return problems;
}

/** Undefined when no gateway is set. */
export function smsConfig(settings: z.output<typeof smsSettings>): SmsConfig | undefined {
  const { SMS_URL: url, SMS_BODY: body, SMS_HEADERS: headers, SMS_SUCCESS: success } = settings;
  if (url) return { url, body, headers, success };
  if (settings.SMS_MODULE) return { module: path.resolve(settings.SMS_MODULE) };
  return settings.KANNEL_URL ? { kannelUrl: settings.KANNEL_URL } : undefined;
}
