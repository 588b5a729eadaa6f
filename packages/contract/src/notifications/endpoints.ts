import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { id, list, paging } from '../shapes';
import { notification, pushRegistration, unread } from './schemas';

export const notificationsEndpoints = defineEndpoints({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'user',
    summary: 'My notifications, newest first',
    query: z.object(paging),
    output: list(notification).extend(unread.shape),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    access: 'user',
    summary: 'How many of my notifications are unread',
    output: unread,
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    access: 'user',
    summary: 'Mark these notifications as read, or all of mine if none is named',
    body: z.object({ ids: z.array(id).max(200).optional() }),
    output: unread,
  },
  registerPushToken: {
    method: 'PUT',
    path: '/me/push-token',
    access: 'user',
    summary: 'Push my notifications to this device for as long as it stays signed in',
    body: pushRegistration,
  },
});
