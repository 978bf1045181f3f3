import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { pushToggle } from './events.ts';
import { id, line, opaqueToken, phoneNumber, required, timestamp } from './fields.ts';
import { languages } from './languages.ts';
import { limits } from './limits.ts';

export const accountErrors = {
  wrong_code: [400, 'The code is wrong or has expired.'],
  code_locked: [429, 'Too many wrong codes. Wait and try again.'],
  sms_failed: [503, 'The code could not be sent. Try again.'],
  sms_unconfirmed: [503, 'The text service did not answer in time. The code is valid, and may still arrive.'],
  wrong_answer: [400, 'That name does not match.'],
  challenge_locked: [429, 'Too many wrong answers. Wait, or start a new account.'],
  challenge_expired: [401, 'This sign-in has expired. Ask for a new code.'],
  number_taken: [409, 'That number already has an account. Nothing was changed.'],
  same_number: [409, 'That is already your number.'],
} as const satisfies ErrorTable;

export const language = z.enum(languages);

export const user = z.object({
  id,
  phone: z.string(),
  /** Empty until the profile is set up. */
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  createdAt: timestamp,
  deletionRequestedAt: timestamp.nullable(),
  /** The language of text messages. */
  language,
  mutedPushes: z.array(pushToggle),
  followUpTexts: z.boolean(),
  /** Texted about a notice even when the child's other guardian has read it. */
  textUntilIRead: z.boolean(),
});
export type User = z.output<typeof user>;

/** All that one member sees of another. */
export const person = user.pick({ id: true, displayName: true, avatarUrl: true });
export type Person = z.output<typeof person>;

export const displayName = required(line(limits.displayName));
export const signInCode = z
  .string()
  .overwrite((value) => value.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .regex(/^\d{6}$/, 'six_digits');

export const tokenPair = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Ends this sign-in, and can do nothing else. */
  signOutToken: z.string(),
});
export type TokenPair = z.output<typeof tokenPair>;
export const signedIn = tokenPair.extend({ user, needsProfile: z.boolean() });
export type SignedIn = z.output<typeof signedIn>;

const numberAndCode = z.object({ phone: phoneNumber, code: signInCode });

export const accountApi = {
  sendCode: endpoint({
    method: 'post',
    path: '/auth/otp',
    summary: 'Text a code to a number, to sign in or to move an account to it',
    body: z.object({ phone: phoneNumber, language: language.default('ko') }),
    reply: z.object({
      expiresInSec: z.number(),
      resendAfterSec: z.number(),
      /** The day's common capacity is used up: only a number with an account or an invitation is texted. */
      knownOnly: z.boolean(),
    }),
  }),
  verifyCode: endpoint({
    method: 'post',
    path: '/auth/verify',
    summary: 'Sign in. An account unused for 90 days gives only a challenge token',
    body: numberAndCode,
    reply: z.union([signedIn, z.object({ challengeToken: z.string() })]),
  }),
  answerChallenge: endpoint({
    method: 'post',
    path: '/auth/challenge',
    summary:
      "Open a long-unused account with a child's name (its display name if it has none), or start afresh",
    body: z
      .object({
        challengeToken: opaqueToken,
        answer: displayName.optional(),
        startFresh: z.boolean().optional(),
      })
      .refine((body) => body.startFresh || body.answer, { path: ['answer'], message: 'required' })
      .refine((body) => !(body.startFresh && body.answer), { path: ['startFresh'], message: 'invalid' }),
    reply: signedIn,
  }),
  refreshTokens: endpoint({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    body: z.object({ refreshToken: opaqueToken }),
    reply: tokenPair,
  }),
  signOut: endpoint({ method: 'post', path: '/auth/sign-out', summary: 'End this sign-in' }),
  finishSignOut: endpoint({
    method: 'post',
    path: '/auth/finish-sign-out',
    summary: 'End a sign-in that its device gave up while offline',
    body: z.object({ signOutToken: opaqueToken }),
  }),
  signOutOthers: endpoint({
    method: 'post',
    path: '/auth/sign-out-others',
    summary: "End the account's other sign-ins",
  }),
  getMe: endpoint({ method: 'get', path: '/me', summary: 'The signed-in account', reply: user }),
  updateMe: endpoint({
    method: 'patch',
    path: '/me',
    summary: 'Change the profile or its settings',
    body: z
      .object({
        displayName,
        avatarMediaId: id.nullable(),
        language,
        mutedPushes: z.array(pushToggle).max(20),
        /** Turns some kinds of push on or off, and leaves the rest as they are. */
        pushes: z.partialRecord(pushToggle, z.boolean()),
        followUpTexts: z.boolean(),
        textUntilIRead: z.boolean(),
      })
      .partial(),
    reply: user,
  }),
  changeNumber: endpoint({
    method: 'post',
    path: '/me/phone',
    summary: 'Move the account to a new number, proved by a code from POST /auth/otp',
    body: numberAndCode,
    reply: user,
  }),
};
