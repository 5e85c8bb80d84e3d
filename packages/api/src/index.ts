export * from './app/index.ts';
export * from './client.ts';
export * from './endpoint.ts';
export * from './fields.ts';
export * from './refusals.ts';
export * from './schema.ts';
