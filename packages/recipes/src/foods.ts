import { searchKey } from '@food-basket/rules';
import foods from './foods.json' with { type: 'json' };

const DETAILS = /[,(]| (?:on|in|with|from) /;
const PACKAGING = /^(?:bag|box|bulb|bunch|head|jar|kg|g|l|ml|leave|stick)$/;

/** Drops plural endings, roughly: it only has to treat both names of a pair alike. */
const stem = (word: string) => word.replace(/ies$/, 'y').replace(/e?[sx]?$/, '');

function words(name: string): string[] {
  const [main = ''] = searchKey(name)
    .replace(/['’]s\b/g, '')
    .split(DETAILS);
  return main
    .split(/[\s\d'’./-]+/)
    .filter((word) => word && !PACKAGING.test(word.replace(/s$/, '')))
    .map(stem);
}

const index = (namesOf: (food: keyof typeof foods) => string[]) =>
  new Map(
    (Object.keys(foods) as (keyof typeof foods)[]).flatMap((food) =>
      namesOf(food).map((name) => [words(name).join(' '), food] as const),
    ),
  );

// English and German name the food last ("cherry tomatoes"), Spanish and French first
// ("tomates cherry"). Looking only there keeps "apple juice" and "zumo de manzana" from being apples.
const byEnding = index((food) => [food, ...foods[food].endings]);
const byBeginning = index((food) => foods[food].beginnings);

/**
 * What a name could stand for, best first: the known food that its longest phrase names
 * ("sweet potato" before "potato"), or else the name's own endings.
 */
export function foodsNamed(name: string): string[] {
  const all = words(name);
  const endings = all.map((_, start) => all.slice(start).join(' '));
  for (const [dropped, ending] of endings.entries()) {
    const beginning = all.slice(0, all.length - dropped).join(' ');
    const food = byEnding.get(ending) ?? byBeginning.get(beginning);
    if (food) return [food];
  }
  return endings;
}
