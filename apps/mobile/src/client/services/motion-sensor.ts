// SCAFFOLD
export type MotionSensor = object;
