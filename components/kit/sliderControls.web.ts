const STEP_COUNT_BY_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowLeft: -1,
  End: Infinity,
  Home: -Infinity,
};

/** Lets the keyboard move a slider. */
export function getSliderControlProps(onStep: (stepCount: number) => void) {
  return {
    role: "slider",
    tabIndex: 0,
    onKeyDown: (event: KeyboardEvent) => onStep(STEP_COUNT_BY_KEY[event.key] ?? 0),
  };
}
