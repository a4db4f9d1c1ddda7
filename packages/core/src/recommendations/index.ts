export * from './recommendation';
export * from './recommendation-payload';
export * from './recommendation-people';
export * from './recommendation-target';
export * from './subject-card';
