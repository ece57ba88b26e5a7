export * from './balance';
export * from './cards';
export * from './errors';
export * from './health';
export * from './language';
export * from './share';
export * from './stream';
export * from './wav';
