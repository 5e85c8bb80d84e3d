import { isPictureName } from '@food-basket/pictures';
import { expect, test } from 'vitest';
import { bundledRecipes, matchIngredients, rankForBasket } from '../src/index.ts';

test('at least 30 recipes are bundled, each with its own id, a picture, measures and steps', () => {
  expect(new Set(bundledRecipes.map(({ id }) => id)).size).toBe(bundledRecipes.length);
  expect(bundledRecipes.length).toBeGreaterThanOrEqual(30);
  for (const { title, image, ingredients, instructions } of bundledRecipes) {
    expect(isPictureName(image), title).toBe(true);
    expect(
      ingredients.filter(({ name, measure }) => name && measure).length,
      title,
    ).toBeGreaterThan(3);
    expect(instructions.split('\n').length, title).toBeGreaterThan(2);
  }
});

const matches = (ingredient, name) => matchIngredients([{ name }])(ingredient).length === 1;

test.each([
  ['Leek', 'Leeks'],
  ['Tomato', 'Cherry tomatoes on the vine'],
  ['Strawberry', 'Strawberries (250 g)'],
  ['Radish', 'Radishes, bunch'],
  ['Egg', 'Free-range eggs 6'],
  ['Garlic', 'Garlic bulbs'],
  ['Bread', 'Sourdough loaf'],
  ['Courgette', 'Zucchini'],
  ["Goat's cheese", 'Goat cheese'],
  ['Apple', 'Manzanas Golden'],
  ['Apple', 'Äpfel'],
  ['Potato', 'Pommes de terre'],
  ['Leek', 'Poireaux'],
  ['Kohlrabi', 'Purple kohlrabi'],
])('the ingredient %s is the product %s', (ingredient, product) => {
  expect(matches(ingredient, product)).toBe(true);
});

test.each([
  ['Apple', 'Apple juice'],
  ['Apple', 'Pineapple'],
  ['Apple', 'Zumo de manzana'],
  ['Apple', 'Pommes de terre'],
  ['Potato', 'Sweet potatoes'],
  ['Onion', 'Spring onions'],
  ['Butter', 'Peanut butter'],
  ['Milk', 'Oat milk'],
  ['Black pepper', 'Red peppers'],
  ['Olives', 'Olive oil'],
  ['Peas', 'Pears'],
  ['', 'Leeks'],
])('the ingredient "%s" is not the product %s', (ingredient, product) => {
  expect(matches(ingredient, product)).toBe(false);
});

test('recipes rank by how much of the basket they use, and those that use none are left out', () => {
  const basket = [{ name: 'Leeks' }, { name: 'Potatoes' }, { name: 'Onions' }];
  const ranked = rankForBasket(bundledRecipes, basket);
  expect(ranked[0]).toMatchObject({ recipe: { title: 'Leek Soup' }, used: basket });
  expect(ranked[1]).toMatchObject({ recipe: { title: 'Potato and Onion Tortilla' } });
  expect(ranked.map(({ recipe }) => recipe.title)).not.toContain('Crème brûlée');
});
