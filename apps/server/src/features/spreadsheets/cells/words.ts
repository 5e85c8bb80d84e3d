import { check, type Schema } from '@food-basket/api';
import { ALLERGENS, type Allergen, searchKey } from '@food-basket/rules';
import { type Cell, oneLine, type Reader, textOf, Unreadable } from './cell.ts';

/** Letters and digits alone, so that `Pickup point`, `pickup_point` and `PICK-UP POINT` are one. */
export const wordKey = (text: string) => searchKey(text).replace(/[^\p{L}\p{N}]/gu, '') || text;

/** From each meaning's words, separated by spaces, to a look-up by `wordKey`. */
export function vocabulary<Meaning extends string>(words: Record<Meaning, string>) {
  return new Map(
    Object.entries<string>(words).flatMap(([meaning, others]) =>
      [meaning, ...others.split(' ')].map((word) => [wordKey(word), meaning as Meaning]),
    ),
  );
}

/** Holds a cell to the rule that the dashboard's form has for that field. */
export function text(schema: Schema<unknown>, prepare = oneLine): Reader<string> {
  const rule = schema.label('it') as Schema<string>;
  return () => (cell) => {
    const result = check(rule, prepare(textOf(cell)), { allErrors: false });
    if (!result.fields) return result.value;
    return new Unreadable(
      Object.values(result.fields)
        .join()
        .replace(/^it (length must be less than or equal to)?/, (_, long) =>
          long ? 'must be at most' : '',
        ),
    );
  };
}

/** People fill a cell that has no value with a dash, which must not become a code or a category. */
export function orNothing<T>(reader: Reader<T>): Reader<T | undefined> {
  return (column) => {
    const read = reader(column);
    return (cell) => (/^([-–—]+|n\/a)$/i.test(textOf(cell)) ? undefined : read(cell));
  };
}

/** Codes and phone numbers, whose digits a spreadsheet may have rounded away. */
export function digits(schema: Schema<unknown>): Reader<string> {
  return (column) => {
    const read = text(schema)(column);
    return (cell) =>
      /^\d([.,]\d+)?E\+\d+$/i.test(textOf(cell))
        ? new Unreadable(
            'was shortened by a spreadsheet. Format the column as text and enter it again',
          )
        : read(cell);
  };
}

export function oneOfWords<Meaning extends string>(
  words: Record<Meaning, string>,
  expected: string,
): Reader<Meaning> {
  const meanings = vocabulary(words);
  return () => (cell) =>
    meanings.get(wordKey(textOf(cell))) ?? new Unreadable(`must be ${expected}`);
}

const answer = oneOfWords(
  {
    yes: 'y true 1 x ✓ ✔ si oui ja j wahr vrai verdadero',
    no: 'n false 0 non nein falsch faux falso',
  },
  'yes or no',
);

export const yesOrNo: Reader<boolean> = (column) => {
  const read = answer(column);
  return (cell) => {
    const word = textOf(cell).startsWith('-') ? new Unreadable('must be yes or no') : read(cell);
    return word instanceof Unreadable ? word : word === 'yes';
  };
};

const ALLERGEN_WORDS = vocabulary<Allergen | 'none'>({
  gluten: 'wheat',
  crustaceans: 'crustaceos crustaces krebstiere',
  eggs: 'egg huevo huevos œuf œufs oeufs ei eier',
  fish: 'pescado poisson fisch',
  peanuts: 'peanut cacahuetes arachides erdnusse',
  soy: 'soya soybeans soja',
  milk: 'dairy lactose leche lait milch',
  nuts: 'tree-nuts frutos-de-cascara fruits-a-coque schalenfruchte',
  celery: 'apio celeri sellerie',
  mustard: 'mostaza moutarde senf',
  sesame: 'sesamo sesam',
  sulphites: 'sulfites sulfitos sulfite',
  lupin: 'altramuces lupinen',
  molluscs: 'mollusks moluscos mollusques weichtiere',
  none: 'no - ninguno aucun keine',
});

function readAllergens(cell: Cell): Allergen[] | Unreadable {
  const words = textOf(cell)
    .split(/[,;/|&\n]| and /i)
    .map((word) => word.trim())
    .filter(Boolean);
  const named = words.map((word) => ALLERGEN_WORDS.get(wordKey(word)));
  if (named.includes(undefined))
    return new Unreadable(`must be none, or some of ${ALLERGENS.join(', ')}`);
  return ALLERGENS.filter((allergen) => named.includes(allergen));
}

export const allergens: Reader<Allergen[]> = () => readAllergens;
