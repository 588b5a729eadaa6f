import { defineEndpoints } from '../endpoint';

export const placesEndpoints = defineEndpoints({});
