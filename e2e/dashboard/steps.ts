export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

export const openPage = (page, name) =>
  page.getByRole('navigation', { name: 'Pages' }).getByRole('link', { name, exact: true }).click();

export async function pickProduct(page, typed) {
  await page.getByPlaceholder('Add a product').fill(typed);
  await page.getByRole('option', { name: new RegExp(typed, 'i') }).click();
}
