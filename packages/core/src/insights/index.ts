export * from './compute-insights';
export * from './follow-ups';
export * from './heatmap';
