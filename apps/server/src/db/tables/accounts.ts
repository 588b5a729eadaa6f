import type { Language } from '@carpool/rules/language';
import type { Generated } from 'kysely';

export interface AccountsTables {
  migrations: { name: string };
  installation: { mode: 'demo' | 'production' };
  users: {
    id: Generated<string>;
    phone: string;
    displayName: string | null;
    isAdmin: Generated<boolean>;
    ratingAvg: number | null;
    ratingCount: Generated<number>;
    suspendedAt: string | null;
    createdAt: string;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: string;
    createdAt: string;
    expiresAt: string;
  };
  signInCodes: {
    id: string;
    phone: string;
    /** A keyed hash of the device's key, or of the address when the device is unknown. */
    requester: string;
    knownDevice: boolean;
    /** Null once the code is used, or a resend has replaced it. */
    codeHash: string | null;
    /** Its requester has since signed in, with this code or a later one. */
    signedIn: Generated<boolean>;
    attempts: Generated<number>;
    language: Language;
    messageId: string | null;
    sentToOldForm: Generated<boolean>;
    delivery: Generated<'sent' | 'delivered' | 'not_on_whatsapp' | 'failed'>;
    createdAt: string;
  };
  signInFailures: {
    phone: string;
    requester: string;
    knownDevice: boolean;
    /** Wrong guesses in a row. */
    failures: number;
    lastFailedAt: string;
  };
  signInDays: { day: string; sent: number };
  contactMessages: {
    id: Generated<string>;
    userId: string | null;
    subject: string;
    body: string;
    replyTo: string | null;
    createdAt: string;
    readAt: string | null;
    handledAt: string | null;
  };
  auditEntries: {
    id: Generated<string>;
    /** Null for the command line, and once the administrator's account is deleted. */
    adminId: string | null;
    /** The endpoint's name in the contract. */
    action: string;
    /** The id in the path, or else that of what the action created. */
    subjectId: string | null;
    /** The request's short fields, with phone numbers masked. */
    details: Record<string, string | number | boolean>;
    /** False if the server stopped before it could record the outcome. */
    confirmed: Generated<boolean>;
    createdAt: string;
  };
}
