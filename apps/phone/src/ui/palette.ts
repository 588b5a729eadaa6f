export * from '@carpool/contract/palette';
export const SLAB_FONT = 'Alfa Slab One';
