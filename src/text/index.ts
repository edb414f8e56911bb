// The catalogue of interface text. Import it as `import * as text from '…/text'`.
export { common, subjects, trouble } from './common';
export * from './duel';
export * from './home';
export * from './live';
export * from './settings';
export * from './solo';
export * from './study';
