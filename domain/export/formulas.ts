/**
 * Text that a spreadsheet would evaluate, which a leading apostrophe prevents.
 * Text that already looks escaped matches too, so that escaping is reversible.
 * A negative number does not.
 */
export const FORMULA_START = /^(?!-\d+(?:[.,]\d+)?$)'*[=+\-@\t\r＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text)
    ? text.slice(1)
    : text;
}
