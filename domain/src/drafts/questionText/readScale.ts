import { LIMITS } from '../../questions';
import type { GeneratedQuestion } from '../generatedForm';

const NUMBER_ROW = /(?<![^\s([])[([]?[01](?:\s\d{1,2}){2,10}[)\]]?(?!\S)/;
const STAR_ROW = /(?:[☆★⭐]\uFE0F?\s?){3,10}/u;
const RANGE =
  /(?:[([]|\b(?:scale(?: of| from)?|from|rating|rate):? )([01]) ?(?:-|–|to) ?(\d{1,2})\b(?! (?:years|days|words|sentences))/i;
const RANGE_NOTE =
  /\s?[([](?:(?:rating|rate|scale)(?: of| from)?:? )?[01] ?(?:-|–|to) ?\d{1,2}(?: stars| scale)?[)\]]/i;
const END_LABELS =
  /\b([01]) ?= ?([^,;=]{1,40})[,;] ?(?:[^()]{0,200}[,;] ?)?(\d{1,2}) ?= ?([^,;=)]{1,40})/;
const OUT_OF = /\bout of (\d{1,2})\b/i;

export type Scale = Pick<
  GeneratedQuestion,
  'type' | 'label' | 'ratingMax' | 'minLabel' | 'maxLabel'
>;

/** Returns the scale whose points are `values`, if they count from 1, or from 0 to 10. */
export function findScaleType(values: string[]): Pick<Scale, 'type' | 'ratingMax'> | undefined {
  const first = Number(values[0]);
  const isConsecutive = values.every((value, index) => value === String(first + index));
  return isConsecutive ? findRangeType(first, first + values.length - 1) : undefined;
}

function findRangeType(first: number, last: number): Pick<Scale, 'type' | 'ratingMax'> | undefined {
  if (first === 0 && last === 10) {
    return { type: 'nps' };
  }
  const isRating = first === 1 && last >= LIMITS.minRatingScale && last <= LIMITS.maxRatingScale;
  return isRating ? { type: 'rating', ratingMax: last } : undefined;
}

/** Reads a scale whose points are printed: `Food? Poor 1 2 3 4 5 Great` or `Food ☆☆☆☆☆`. */
export function readPrintedScale(text: string): Scale | undefined {
  const [stars] = STAR_ROW.exec(text) ?? [];
  if (stars !== undefined) {
    const ratingMax = stars.replace(/[\s\uFE0F]/g, '').length;
    return { type: 'rating', ratingMax, label: text.replace(stars, '').trim() };
  }
  const row = NUMBER_ROW.exec(text);
  const scaleType = row && findScaleType(row[0].match(/\d+/g) ?? []);
  if (!row || !scaleType) {
    return undefined;
  }
  const before = text.slice(0, row.index).trim();
  const maxLabel = text.slice(row.index + row[0].length).trim();
  if (maxLabel === '') {
    return { ...scaleType, label: before };
  }
  const minLabel = before.split(/[?:\t]/).at(-1) ?? '';
  const label = before.slice(0, before.length - minLabel.length).trim();
  return { ...scaleType, label, minLabel, maxLabel };
}

/** Reads a scale that the label describes: `(1-5)`, `out of 10`, `1 = poor, 5 = great`. */
export function readDescribedScale(label: string): Scale | undefined {
  const [, first, minLabel, last, maxLabel] = END_LABELS.exec(label) ?? [];
  const [, rangeFirst = first ?? 1, rangeLast = last ?? OUT_OF.exec(label)?.[1]] =
    RANGE.exec(label) ?? [];
  const scaleType = findRangeType(Number(rangeFirst), Number(rangeLast));
  return scaleType && { ...scaleType, label: label.replace(RANGE_NOTE, ''), minLabel, maxLabel };
}
