import { fireEvent, render, screen } from "@testing-library/react-native";
import Composer from "./Composer";

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

function typeText(text) {
  const callbacks = { onSend: jest.fn(), onDraftChange: jest.fn() };
  render(<Composer initialText="" {...callbacks} />);
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  return callbacks;
}

test("sends pasted text in its normal form", () => {
  const { onSend } = typeText("\uFEFF Cafe\u0301?\r\nAt eight \n");
  fireEvent.press(screen.getByLabelText("Send"));
  expect(onSend.mock.calls).toEqual([["Café?\nAt eight"]]);
});

test("clears the text box and the draft on sending", () => {
  const { onDraftChange } = typeText("Hello");
  fireEvent.press(screen.getByLabelText("Send"));
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  expect(onDraftChange).toHaveBeenLastCalledWith(null);
});

test("does not send text without a visible character", () => {
  typeText(" \u200D\u2800\n");
  expect(screen.getByLabelText("Send")).toBeDisabled();
});

test("shows the counter only near the limit", () => {
  typeText("a".repeat(1799));
  expect(screen.queryByText(/2,000/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText("Message"), "a".repeat(1800));
  expect(screen.getByText("1,800 / 2,000")).toBeVisible();
});
