import { z } from 'zod';
import { LANGUAGES } from '../rules/languages';
import { MEMBER_ROLES, SHOP_STATUSES } from '../rules/shops';
import type { EndpointTable, ErrorTable } from './endpoint';
import { email, id, isoTime, line } from './fields';

export const user = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  language: z.enum(LANGUAGES),
  notifyEnabled: z.boolean(),
  createdAt: isoTime,
});
export type User = z.output<typeof user>;

export const membership = z.object({
  shopId: id,
  shopName: z.string(),
  shopStatus: z.enum(SHOP_STATUSES),
  role: z.enum(MEMBER_ROLES),
});
export type Membership = z.output<typeof membership>;

export const me = user.extend({ memberships: z.array(membership) });
export type Me = z.output<typeof me>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.output<typeof signedIn>;

const language = z.enum(LANGUAGES).optional();
const typedPassword = z.string().max(256, 'too_long');
export const newPassword = typedPassword.min(8, 'password_too_short');

export const signUpInput = z.object({
  email,
  password: newPassword,
  displayName: line(50),
  language,
});
export const signInInput = z.object({ email, password: typedPassword.min(1, 'required') });
export const linkRequestInput = z.object({ email, language });
export const profileInput = z.object({
  displayName: line(50).optional(),
  language,
  notifyEnabled: z.boolean().optional(),
});
export const passwordInput = z.object({ password: newPassword });

export const accountEndpoints = {
  'POST /auth/sign-up': {
    summary: 'Create an account and sign in',
    public: true,
    body: signUpInput,
    response: signedIn,
    status: 201,
  },
  'POST /auth/sign-in': {
    summary: 'Sign in with e-mail and password',
    public: true,
    body: signInInput,
    response: signedIn,
  },
  'POST /auth/request-link': {
    summary: 'Mail a one-time sign-in link',
    public: true,
    body: linkRequestInput,
  },
  'POST /auth/verify-link': {
    summary: "Spend a one-time link's token and sign in",
    public: true,
    body: z.object({ token: line(200) }),
    response: signedIn,
  },
  'POST /auth/sign-out': { summary: 'End this session' },
  'GET /me': { summary: 'The caller and their shops', response: me },
  'PATCH /me': {
    summary: "Change the caller's name, language or notification switch",
    body: profileInput,
    response: me,
  },
  'PUT /me/password': {
    summary: 'Set a password, within 15 minutes of signing in, and end every other session',
    body: passwordInput,
  },
  'DELETE /account': { summary: "Delete the caller's account and personal data" },
} as const satisfies EndpointTable;

export const accountErrors = {
  email_taken: [409, 'This e-mail address already has an account'],
  wrong_credentials: [401, 'The e-mail address or password is wrong'],
  sign_in_again: [403, 'Sign in again first'],
  still_shop_owner: [409, 'An account that owns a shop cannot be deleted'],
  link_invalid: [400, 'This link has expired or was already used'],
} as const satisfies ErrorTable;
