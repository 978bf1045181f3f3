export interface SmsGateway {
  /** Resolves, with the gateway's answer, once it has taken the message. Rejects on a refusal or a timeout. */
  send(to: string, text: string): Promise<unknown>;
}

export const SMS_TIMEOUT_MS = 8000;

/** A 2xx answer without the sign of success. It is a refusal, unless SMS_SUCCESS is what is wrong. */
export class UnmatchedAnswer extends Error {}

const CUT_OFF =
  /^(TimeoutError|AbortError|ECONNRESET|ECONNABORTED|UND_ERR_(SOCKET|HEADERS_TIMEOUT|BODY_TIMEOUT))$/;

/** Whether a send failed for want of an answer, so that the message may have been delivered all the same. */
export function mayHaveArrived(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { name, code, cause } = error as NodeJS.ErrnoException;
  return CUT_OFF.test(name) || CUT_OFF.test(String(code)) || mayHaveArrived(cause);
}
