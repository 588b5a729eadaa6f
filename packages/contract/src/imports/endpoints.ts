import { defineEndpoints } from '../endpoint';

export const importsEndpoints = defineEndpoints({});
