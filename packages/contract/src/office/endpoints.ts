import { defineEndpoints } from '../endpoint';

export const officeEndpoints = defineEndpoints({});
