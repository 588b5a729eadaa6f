import { defineEndpoints } from '../endpoint';

export const carpoolEndpoints = defineEndpoints({});
