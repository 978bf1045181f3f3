import { pathToFileURL } from 'node:url';
import { OperatorError } from '../../config/operator-error.ts';
import { SMS_TIMEOUT_MS, type SmsGateway } from './sms.gateway.ts';

type Send = (message: { to: string; text: string }) => unknown;

/** The operator's own file, whose default export sends a message and throws if the gateway refuses it. */
export async function loadSmsModule(file: string, timeoutMs = SMS_TIMEOUT_MS): Promise<SmsGateway> {
  const { default: send } = (await import(pathToFileURL(file).href).catch((error: Error) => {
    throw new OperatorError(`SMS_MODULE cannot be loaded: ${error.message}`);
  })) as { default?: Send };
  if (typeof send !== 'function')
    throw new OperatorError(
      'SMS_MODULE must have a function as its default export, which sends { to, text }',
    );

  return {
    async send(to, text) {
      let timer: NodeJS.Timeout | undefined;
      const timeout = new Promise((_, reject) => {
        timer = setTimeout(
          reject,
          timeoutMs,
          new DOMException('SMS_MODULE ran into the timeout', 'TimeoutError'),
        );
      });
      try {
        return await Promise.race([send({ to, text }), timeout]);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
