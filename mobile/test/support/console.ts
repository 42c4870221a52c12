import { format } from "node:util";

const consoleError = jest.spyOn(console, "error").mockImplementation();

// The app warns of each failure that it works around, and tests cause those on purpose.
jest.spyOn(console, "warn").mockImplementation();

/** For a test that expects errors. Any that it does not take fail it. */
export const takeConsoleErrors = () =>
  consoleError.mock.calls.splice(0).map((call) => format(...call));

afterEach(() => expect(takeConsoleErrors()).toEqual([]));
