/** Ends a subscription, timer or background task. Safe to call more than once. */
export type Unsubscribe = () => void;
