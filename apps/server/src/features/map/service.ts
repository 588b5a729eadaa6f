export { importLocalities, listLocalities } from './localities';
export { writeShapes, type Shape } from './shapes';
