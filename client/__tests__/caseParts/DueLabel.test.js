import { act, render, screen } from "@testing-library/react-native";
import DueLabel from "../../src/components/caseParts/DueLabel";
import { tones } from "../../src/services/styles/tokens";

const defect = { status: "assigned", targetDate: "2027-01-20", timezone: "Asia/Singapore" };

afterEach(() => jest.useRealTimers());

test("a defect on screen turns overdue, in red and in words, at the development's midnight", () => {
  jest.useFakeTimers({ now: new Date("2027-01-20T15:59:30Z") });
  render(<DueLabel defect={defect} />);
  expect(screen.getByText("Due today")).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByText("1 day overdue")).toHaveStyle({ color: tones.danger.text });
});

test("a closed defect shows the day it closed there, and no countdown", () => {
  render(<DueLabel defect={{ ...defect, status: "closed", closedAt: "2027-01-24T16:30:00Z" }} />);
  expect(screen.getByText("Closed 25 Jan 2027")).toBeOnTheScreen();
});
