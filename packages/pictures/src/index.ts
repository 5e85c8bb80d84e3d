export * from './drawing.ts';
export * from './names.ts';
export * from './palette.ts';
export * from './picture.ts';
