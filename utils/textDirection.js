const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = "\u200e";

/**
 * A line runs the way of its first letter, so an Arabic or Hebrew name would turn our own words around.
 * Give this the name, or the sentence that holds it.
 */
export const keepLeftToRight = (text) =>
    RIGHT_TO_LEFT_LETTER.test(text) ? LEFT_TO_RIGHT_MARK + text + LEFT_TO_RIGHT_MARK : text;
