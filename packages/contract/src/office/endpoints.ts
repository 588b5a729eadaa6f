import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { byId, id, list, paging, text } from '../shapes';
import {
  account,
  accountDetail,
  auditEntry,
  contactMessage,
  MESSAGE_STATUSES,
  overview,
  suspension,
  USER_GROUPS,
  waiting,
} from './schemas';

const adminAction = { method: 'POST', access: 'admin', params: byId } as const;

export const officeEndpoints = defineEndpoints({
  countWaiting: {
    method: 'GET',
    path: '/admin/waiting',
    access: 'admin',
    summary: 'How much waits for an administrator in each queue',
    output: waiting,
  },
  getOverview: {
    method: 'GET',
    path: '/admin/overview',
    access: 'admin',
    summary: 'The size of the service, and how many stations have fresh stock',
    output: overview,
  },
  listMessages: {
    method: 'GET',
    path: '/admin/messages',
    access: 'admin',
    summary: 'Contact messages: waiting ones oldest first, handled ones newest first',
    query: z.object({ status: z.enum(MESSAGE_STATUSES).default('waiting'), ...paging }),
    output: list(contactMessage),
  },
  readMessage: {
    ...adminAction,
    path: '/admin/messages/:id/read',
    summary: 'Mark a message as read',
    output: contactMessage,
  },
  handleMessage: {
    ...adminAction,
    path: '/admin/messages/:id/handle',
    summary: 'Take a message out of the queue',
    output: contactMessage,
  },
  reopenMessage: {
    ...adminAction,
    path: '/admin/messages/:id/reopen',
    summary: 'Put a handled message back in the queue',
    output: contactMessage,
  },
  listUsers: {
    method: 'GET',
    path: '/admin/users',
    access: 'admin',
    summary: 'Accounts, newest first, found by name or by the start or end of a phone number',
    query: z.object({
      q: text(120, 0).default(''),
      group: z.enum(USER_GROUPS).default('all'),
      ...paging,
    }),
    output: list(account),
  },
  getUser: {
    method: 'GET',
    path: '/admin/users/:id',
    access: 'admin',
    summary: 'An account and its activity',
    params: byId,
    output: accountDetail,
  },
  suspendUser: {
    ...adminAction,
    path: '/admin/users/:id/suspend',
    summary: 'Sign someone out everywhere, cancel their upcoming trips and bookings, and bar them',
    body: suspension,
    output: accountDetail,
  },
  restoreUser: {
    ...adminAction,
    path: '/admin/users/:id/restore',
    summary: 'Let a suspended person sign in again',
    output: accountDetail,
  },
  unlockUser: {
    ...adminAction,
    path: '/admin/users/:id/unlock',
    summary: 'Clear a sign-in block caused by wrong codes',
    output: accountDetail,
  },
  listAuditEntries: {
    method: 'GET',
    path: '/admin/audit',
    access: 'admin',
    summary: 'What administrators did, newest first',
    query: z.object({ action: text(60).optional(), subjectId: id.optional(), ...paging }),
    output: list(auditEntry),
  },
});
