// SCAFFOLD
export type Geolocation = object;
