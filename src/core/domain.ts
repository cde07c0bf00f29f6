export * from '../../server/src/domain/index.ts';
