// Rebuilds src/names.ts and src/svgs.json: node packages/pictures/scripts/generate.ts
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import fluent from '@iconify-json/fluent-emoji-flat/icons.json' with { type: 'json' };

const emoji = `
  avocado bacon bagel baguette-bread banana basket beans beer-mug bell bell-pepper beverage-box
  blueberries bowl-with-spoon bread broccoli brown-mushroom butter canned-food carrot cheese-wedge
  cherries chestnut chocolate-bar cooked-rice cookie cooking croissant cucumber curry-rice custard
  cut-of-meat ear-of-corn egg eggplant fish flatbread fork-and-knife-with-plate garlic ginger-root
  glass-of-milk grapes green-apple green-salad herb honey-pot hot-beverage hot-pepper jar
  kiwi-fruit leafy-green lemon lime magnifying-glass-tilted-left mango melon olive onion package
  pancakes pea-pod peach peanuts pear pie pineapple pot-of-food potato poultry-leg receipt red-apple
  roasted-sweet-potato salt seedling shallow-pan-of-food sheaf-of-rice shortcake soap spaghetti
  spiral-calendar steaming-bowl strawberry sunflower tangerine teapot tomato tulip watermelon wine-glass
`;

const inPackage = (path: string) => new URL(`../${path}`, import.meta.url);
const icons: Record<string, { body: string }> = fluent.icons;
const svgs = new Map<string, string>();

for (const name of emoji.trim().split(/\s+/)) {
  const icon = icons[name];
  if (!icon) throw new Error(`Fluent Emoji Flat has no ${name}`);
  svgs.set(name, `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${icon.body}</svg>`);
}
for (const file of readdirSync(inPackage('drawn'))) {
  svgs.set(basename(file, '.svg'), readFileSync(inPackage(`drawn/${file}`), 'utf8').trim());
}

const names = [...svgs.keys()].sort();
const sorted = Object.fromEntries(names.map((name) => [name, svgs.get(name)]));
writeFileSync(inPackage('src/svgs.json'), `${JSON.stringify(sorted, null, 2)}\n`);
writeFileSync(
  inPackage('src/names.ts'),
  `// Written by scripts/generate.ts.
export const pictureNames = [
${names.map((name) => `  '${name}',`).join('\n')}
] as const;
`,
);
