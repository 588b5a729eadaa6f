import { defineEndpoints } from '../endpoint';

export const driversEndpoints = defineEndpoints({});
