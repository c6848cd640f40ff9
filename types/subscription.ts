export interface Observer<Value> {
  onValue: (value: Value) => void;
  onError: (error: Error) => void;
}

/** Starts a listener and returns the function that stops it. */
export type Subscribe<Value> = (observer: Observer<Value>) => () => void;
