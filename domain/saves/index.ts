export * from './ads';
export * from './child';
export type * from './days';
export * from './device';
export { receiptsSave, type Entitlement } from './entitlement';
export * from './format';
export * from './history';
export type * from './learner';
export type * from './round';
