export * from './chord-symbol';
export * from './tab';
