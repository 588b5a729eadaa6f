// A spreadsheet set to another language splits on the other separator, and ignores quotation marks
// in mid-cell, so a formula could also begin after any separator or line break inside the text.
const CELL_START = String.raw`(?<=^|[,;\t\r\n])`;
const BEFORE_FORMULA = String.raw`(?=['"\s]*[=+\-@＝＋－＠])`;
const UNSAFE = new RegExp(CELL_START + BEFORE_FORMULA, 'g');
const DEFUSED = new RegExp(`${CELL_START}'${BEFORE_FORMULA}`, 'g');

/** Puts an apostrophe wherever a spreadsheet could see the start of a formula. */
export const defuse = (text: string): string => text.replace(UNSAFE, "'");

/** Exactly undoes `defuse`. */
export const undefuse = (text: string): string => text.replace(DEFUSED, '');
