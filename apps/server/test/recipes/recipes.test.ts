import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const leekSoup = { id: 'leek-soup' };
const toast = {
  title: 'Toast',
  category: 'Breakfast',
  ingredients: [{ name: 'Bread', measure: '2 slices' }],
  instructions: 'Toast it.',
};

const change = (coop, { id }, body) => coop.staff.call('updateRecipe', { params: { id }, body });
const remove = (coop, { id }) => coop.staff.call('removeRecipe', { params: { id } });
const sentTo = async (member) => (await member.call('listRecipes')).items;

test('members get the co-op’s own recipe until it is hidden or deleted', async ({ coop }) => {
  const member = await coop.addMember();
  const recipe = await coop.staff.call('createRecipe', { body: toast });
  expect(await sentTo(member)).toMatchObject([toast]);

  await change(coop, recipe, { hidden: true });
  expect(await sentTo(member)).toEqual([]);
  expect((await coop.staff.call('listStaffRecipes')).items).toContainEqual({
    ...recipe,
    hidden: true,
  });

  await remove(coop, recipe);
  expect(await refusal(change(coop, recipe, {}))).toMatchObject({ status: 404 });
});

test('an edited bundled recipe replaces the original, which can be brought back', async ({
  coop,
}) => {
  const member = await coop.addMember();
  expect(await change(coop, leekSoup, { title: 'Our Leek Soup' })).toMatchObject({
    source: 'edited',
  });
  expect(await sentTo(member)).toMatchObject([
    { id: 'leek-soup', title: 'Our Leek Soup', picture: 'leek', servings: 4 },
  ]);

  await remove(coop, leekSoup);
  expect(await sentTo(member)).toEqual([]);
  const { items } = await coop.staff.call('listStaffRecipes');
  expect(items.filter(({ id }) => id === 'leek-soup')).toMatchObject([
    { title: 'Leek Soup', source: 'bundled' },
  ]);
});

test('hiding a bundled recipe tells the app, and showing it again leaves no copy', async ({
  coop,
}) => {
  const member = await coop.addMember();
  expect(await change(coop, leekSoup, { hidden: true })).toMatchObject({ source: 'bundled' });
  expect(await sentTo(member)).toMatchObject([{ id: 'leek-soup', hidden: true }]);
  await change(coop, leekSoup, { hidden: false });
  expect(await sentTo(member)).toEqual([]);
});
