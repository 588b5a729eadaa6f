import { defineEndpoints } from '../endpoint';

export const routingEndpoints = defineEndpoints({});
