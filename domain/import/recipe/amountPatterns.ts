import { VULGAR_FRACTION } from '../../numbers/parseNumber';
import { CONTAINER, SUPPORTED_UNIT, UNSUPPORTED_UNIT } from '../unitWords';

// Regular expression sources that locate amounts in a line. None has a capturing group.

const FRACTION = `(?:${VULGAR_FRACTION.source}|\\d{1,2} ?/ ?(?:1[026]|\\d)(?![.,]?\\d))`;
export const NUMBER = `(?:(?:\\d+ )?${FRACTION}|\\d+${VULGAR_FRACTION.source}|\\d+(?:[.,'’]\\d+)*|[.,]\\d+)`;
const WORD_END = "(?![a-zà-öø-ž'’]|-[a-z])";
export const RANGE_SEPARATOR = ' ?(?:[-~]|to|or|à|bis) ?';
export const TIMES = ' ?[x×*] ?';
export const APPROXIMATELY =
  '(?:(?:about|around|roughly|approx(?:imately)?|circa|ca|scant|generous)\\.? ?|[~≈] ?)';

const UNIT_SIZE =
  '(?:(?:gestr(?:\\.|ichener?)|geh(?:\\.|äufter?)|(?:petit|grand|gross|bonn)e?s?|heaped|heaping|level|rounded|scant|generous|good|small|medium|large|big|full|us|very|loosely|firmly|lightly|packed) ){0,2}';
export const UNIT = `(?:${SUPPORTED_UNIT}|${UNSUPPORTED_UNIT}|${CONTAINER})${WORD_END}`;

/** "500g", "2-3 heaped tbsp", "2 x 400ml". */
export const MEASURE = `${APPROXIMATELY}?(?:${NUMBER}${TIMES})?${NUMBER}(?:${RANGE_SEPARATOR}${NUMBER})?[ -]?${UNIT_SIZE}${UNIT}\\.?`;

const NEXT_MEASURE = `(?: ?(?:[-/=+;<]{1,2}|to|or|plus|and|minus|less))? ?${MEASURE}`;
/** An incomplete or mistyped conversion: "125g/4½", "25ml/fl oz", "75g/2½z", "75ml/3f loz". */
const PARTIAL_CONVERSION = ` ?/ ?(?:${NUMBER}[^\\d ,.()/-]{0,5}(?= )|${UNIT})|;? (?:l?oz|pints?|\\d+z)(?= )`;
/** "(1 stick/113g)", "(400 g each)". */
export const BRACKETED_MEASURE = ` ?\\(${MEASURE}[^()]*\\)`;

/** Adjacent measures that state one amount: "700g/1lb 8oz", "4oz (100g)". */
export const AMOUNT = `${MEASURE}(?:${NEXT_MEASURE}|${PARTIAL_CONVERSION}|${BRACKETED_MEASURE}){0,6}`;
