import { defineEndpoints } from '../endpoint';

export const notificationsEndpoints = defineEndpoints({});
