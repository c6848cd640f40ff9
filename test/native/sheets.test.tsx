import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { flushUpdates, getRouteName, pressButtons, renderApp } from "./support/app";
import { ACCOUNTS, MATCH } from "./support/documents";
import { describeOnPlatform } from "./support/platforms";

const CHAT = { route: "Chat", params: { matchId: MATCH.id } };
const CALL = { account: ACCOUNTS.callee };
const EDITOR = { route: "ProfileEdit" };
const CONSOLE = { route: "ModeratorConsole", account: ACCOUNTS.moderator };
const CASE = { route: "ReportCase", params: { reportId: "report-1" }, account: ACCOUNTS.moderator };
const PASSKEY_OFFER = { promptStep: "passkey", callableResults: { listPasskeys: [] } };

function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}

// On iOS a sheet's children render at the portal host, outside the contexts of their screen.
test.each([
  ["Know when someone says hello", { promptStep: null, pushPermission: "undetermined" }, []],
  ["Skip the code next time", PASSKEY_OFFER, []],
  ["Sign out?", { account: ACCOUNTS.withoutMode }, ["Account", "Sign out"]],
  ["Add a photo", EDITOR, ["Add a photo"]],
  ["Move photo 1", EDITOR, [/^Photo 1/]],
  ["Remove this photo?", EDITOR, ["Remove photo 1"]],
  ["Unmatch Theo?", CHAT, ["More options", "Unmatch"]],
  ["Block Theo?", CALL, ["Block or report", "Block"]],
  ["Unblock Rui?", { route: "BlockedList" }, ["Unblock Rui"]],
  ["Remove this passkey?", { route: "Passkeys" }, [/^Remove the iPhone/]],
  ["Delete your account?", { route: "DeleteAccount" }, ["Delete my account"]],
  ["Why reject this photo?", CONSOLE, [/^Photos/, "Reject"]],
  ["Why take this photo down?", CASE, ["Take down"]],
  ["Warn this member?", CASE, ["Take action"]],
])("renders the sheet %p", async (title, appOptions, buttonNames) => {
  await renderApp(appOptions);
  await pressButtons(...buttonNames);

  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
});

test("replaces a menu with its confirmation", async () => {
  await renderApp(CHAT);
  await pressButtons("More options", "Block");

  expect(queryHeading("Block Theo?")).toBeOnTheScreen();
  expect(screen.queryByText("Unmatch", { includeHiddenElements: true })).toBeNull();
});

test("sends the request that a confirmation describes, then closes", async () => {
  const { backend } = await renderApp(CHAT);
  await pressButtons("More options", "Block", "Block");

  expect(backend.callFunction).toHaveBeenCalledWith("block", { profileId: "theo" });
  expect(queryHeading("Block Theo?")).toBeNull();
});

test("confirms the removal of a deleted account's conversation", async () => {
  const { backend } = await renderApp(CHAT);
  act(() => backend.observers.matches.onValue([{ ...MATCH, state: "ended" }]));
  await pressButtons("More options", "Remove conversation");

  expect(queryHeading("Remove this conversation?")).toBeOnTheScreen();
});

test("confirms a screen reader's deletion of an unsent message", async () => {
  await renderApp(CHAT);
  fireEvent.changeText(screen.getByLabelText("Message"), "Friday works");
  await pressButtons("Send");
  const message = await screen.findByText("Not sent – tap to retry");
  fireEvent(message, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await flushUpdates();

  expect(queryHeading("Delete this message?")).toBeOnTheScreen();
});

test("confirms leaving a form with changes", async () => {
  await renderApp(EDITOR);
  fireEvent.changeText(screen.getByLabelText("Bio"), "River swimmer");
  await pressButtons("Back");

  expect(queryHeading("Discard your changes?")).toBeOnTheScreen();
});

test("hides a sheet when a call arrives", async () => {
  const { backend } = await renderApp(CHAT);
  await pressButtons("More options", "Unmatch");
  act(() => backend.observers.account.onValue(ACCOUNTS.callee));
  await flushUpdates();

  expect(screen.getByRole("button", { name: "Accept" })).toBeOnTheScreen();
  expect(screen.queryByText("Unmatch Theo?", { includeHiddenElements: true })).toBeNull();
});

test("opens the full-screen photo viewer", async () => {
  await renderApp(CASE);
  await pressButtons("Zoom in on photo 1");

  expect(screen.getByRole("button", { name: "Zoom out" })).toBeDisabled();
});

describe("a sheet with a text field", () => {
  async function searchAppeals(email) {
    const services = await renderApp(CONSOLE);
    await pressButtons("More", "Look up an appeal");
    fireEvent.changeText(screen.getByLabelText("Their e-mail address"), email);
    await pressButtons("Search");
    return services;
  }

  test("submits the typed text", async () => {
    const { backend } = await searchAppeals("rui@example.com");

    expect(backend.callFunction).toHaveBeenCalledWith("findSanctions", {
      email: "rui@example.com",
    });
  });

  test("navigates from one of its children", async () => {
    await searchAppeals("rui@example.com");
    await pressButtons(/Banned/);

    expect(getRouteName(await screen.findByText("Take action"))).toBe("ReportCase");
  });

  // A real `TextInput` re-renders itself on each change. If `value` is stale in that commit, it
  // restores the previous native text, which moves the cursor and cancels autocorrect.
  test.each([
    ["Their e-mail address", CONSOLE, ["More", "Look up an appeal"]],
    ["Why? Only moderators see this", CASE, ["Dismiss"]],
  ])("updates the value of %p in the commit of the change", async (label, appOptions, names) => {
    await renderApp(appOptions);
    await pressButtons(...names);
    const input = screen.getByLabelText(label);
    let committedValue;
    act(() => {
      fireEvent.changeText(input, "r");
      input.parent.instance.forceUpdate(() => (committedValue = input.props.value));
    });
    await flushUpdates();

    expect(committedValue).toBe("r");
  });
});

describeOnPlatform("ios", "the portal layer", () => {
  test("hides the screen behind it from VoiceOver", async () => {
    await renderApp(CHAT);
    await pressButtons("More options");

    expect(screen.queryByRole("button", { name: "More options" })).toBeNull();
  });

  test("closes on VoiceOver's escape gesture", async () => {
    await renderApp(CHAT);
    await pressButtons("More options");
    fireEvent(screen.getByText("Unmatch"), "accessibilityEscape");

    expect(screen.queryByText("Unmatch")).toBeNull();
  });

  test("dismisses the keyboard when it opens", async () => {
    await renderApp(CHAT);
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await pressButtons("More options");

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform("android", "the modal layer", () => {
  test("closes on the back button and keeps its screen", async () => {
    await renderApp(CHAT);
    await pressButtons("More options");
    // While a modal is open, Android sends the back button to it instead of `BackHandler`.
    fireEvent(screen.getByText("Unmatch"), "requestClose");

    expect(screen.queryByText("Unmatch")).toBeNull();
    expect(screen.getByLabelText("Message")).toBeOnTheScreen();
  });
});
