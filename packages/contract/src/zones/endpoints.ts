import { defineEndpoints } from '../endpoint';

export const zonesEndpoints = defineEndpoints({});
