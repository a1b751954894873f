import { screen } from "@testing-library/react-native";
import { formatDay } from "handover-rules/dates";
import { cases } from "../../../rules/__tests__/fixtures/targets.json";
import { colors } from "../../src/services/styles/tokens";
import { withServer } from "../support/app";
import { press } from "../support/steps";

const world = withServer();

const ALL_BUT_DATE = `hrtime nextTick performance queueMicrotask requestAnimationFrame
  cancelAnimationFrame requestIdleCallback cancelIdleCallback setImmediate clearImmediate
  setInterval clearInterval setTimeout clearTimeout`.split(/\s+/);

afterEach(() => jest.useRealTimers());

test.each(cases)(
  "at $now on a phone in Los Angeles, a target of $targetDate reads $label",
  async ({ now, targetDate, label }) => {
    const site = await world.newSite();
    await site.lodge({ targetDate });
    jest.useFakeTimers({ now: new Date(now), advanceTimers: true, doNotFake: ALL_BUT_DATE });
    expect(new Date().getTimezoneOffset()).toBe(8 * 60);

    async function expectCountdown() {
      const color = label.endsWith("overdue") ? colors.danger[700] : expect.any(String);
      const { style } = (await screen.findByText(label)).props;
      expect(style).toContainEqual({ color });
      expect(screen.getByText(`Target ${formatDay(targetDate)}`)).toBeOnTheScreen();
    }

    await world.openApp(site.owner, "/defects");
    await expectCountdown();
    expect(Boolean(screen.queryByRole("radio", { name: "Overdue (1)" }))).toBe(
      label.endsWith("overdue"),
    );

    await press(/Rocking tile/);
    await screen.findByText("Defect lodged");
    await expectCountdown();
  },
);
