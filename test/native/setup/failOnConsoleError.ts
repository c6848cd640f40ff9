const consoleError = jest.spyOn(console, "error");

// Throwing from `console.error` itself would let the caller's `catch` hide the failure.
afterEach(() => expect(consoleError).not.toHaveBeenCalled());
