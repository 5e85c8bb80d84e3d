export { unguard } from './formulas.ts';
export * from './sheet.ts';
export * from './write-csv.ts';
export * from './write-xlsx.ts';
