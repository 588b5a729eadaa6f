import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { byId, id, language, phone, text } from '../shapes';
import { displayName, serviceInfo, user } from './schemas';

/** Kept from an earlier sign-in, it gives this device a budget of guesses that strangers cannot spend. */
const deviceKey = z.string().max(200).optional();

export const accountsEndpoints = defineEndpoints({
  health: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Whether the server and its database are ready',
    output: z.object({ status: z.literal('ok') }),
  },
  serviceInfo: {
    method: 'GET',
    path: '/info',
    access: 'public',
    summary: 'What the apps need to know about this installation',
    output: serviceInfo,
  },
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Send a sign-in code by WhatsApp',
    costly: true,
    body: z.object({
      phone,
      channel: z.literal('whatsapp').default('whatsapp'),
      language: language.default('fr'),
      deviceKey,
    }),
    output: z.object({ requestId: id, resendAfterS: z.number(), expiresInS: z.number() }),
  },
  codeDelivery: {
    method: 'GET',
    path: '/auth/otp/requests/:id',
    access: 'public',
    summary: 'What WhatsApp has reported about a code that was sent',
    params: byId,
    output: z.object({ delivery: z.enum(['sent', 'delivered', 'not_on_whatsapp', 'failed']) }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Exchange a code for a token, creating the account if it is new',
    costly: true,
    body: z.object({
      phone,
      code: z
        .string()
        .max(20)
        .transform((typed) => typed.replace(/[\s-]/g, ''))
        .pipe(z.string().regex(/^\d{6}$/, 'Expected 6 digits')),
      /** From `requestCode`. It finds the code even if the phone's address has changed since. */
      requestId: id.optional(),
      deviceKey,
    }),
    output: z.object({ token: z.string(), user, deviceKey: z.string() }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    summary: 'End this token and its open sockets',
  },
  getMe: { method: 'GET', path: '/me', access: 'user', summary: 'My account', output: user },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Change my name',
    body: z.object({ displayName }),
    output: user,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    access: 'user',
    summary: 'Delete my account, with its vehicles, documents, upcoming trips and bookings',
  },
  sendContactMessage: {
    method: 'POST',
    path: '/contact',
    access: 'optional',
    summary: 'Write to the operator',
    costly: true,
    creates: true,
    body: z.object({ subject: text(120), body: text(4000), replyTo: text(200, 0).optional() }),
    output: byId,
  },
});
