import { act, fireEvent, render, screen } from "@testing-library/react-native";
import App from "../../../App";
import { clearStoredValues, writeStoredValue } from "../../../util/deviceStorage";
import { createFakeServices } from "./createFakeServices";

/** Returns the `navigation` prop of each mounted screen, outermost first. */
export function getNavigations() {
  const screens = screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route);
  return screens.map(({ props }) => props.navigation);
}

/** Returns the name of the innermost route that contains `element`. */
export function getRouteName(element) {
  return element.props.route?.name ?? getRouteName(element.parent);
}

/** Runs the pending promises and timers, and renders the updates that they cause. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Renders `App`, navigates to `route` if given, and returns the fake services. */
export async function renderApp({ route, params, promptStep = "done", ...serviceOptions } = {}) {
  await clearStoredValues();
  await writeStoredValue("promptStep", promptStep);
  const services = createFakeServices(serviceOptions);
  render(<App services={services} />);
  await flushUpdates();
  await flushUpdates();
  if (route) {
    act(() => getNavigations().at(-1).navigate(route, params));
    await flushUpdates();
  }
  return services;
}

/** Presses the buttons, links or tabs with the accessible `names`, in order. */
export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole(/^(button|link|tab)$/, { name }));
    await flushUpdates();
  }
}
