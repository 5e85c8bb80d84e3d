export * from './matching.ts';
export * from './recipe.ts';
