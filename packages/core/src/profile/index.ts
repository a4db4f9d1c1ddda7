export * from './card-themes';
export * from './contact-fields';
export * from './initials';
export * from './photo-formats';
export * from './profile';
export * from './profile-form';
export * from './social-networks';
export * from './web-url';
