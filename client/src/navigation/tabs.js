// Each role's tabs, in order. `switcher` marks those that show one development or unit at a time.
// A tab that is `drawnAhead` is mounted just after launch, so that its list is there when opened.

const MESSAGES = { name: "Messages", icon: "bell" };
const ACCOUNT = { name: "Account", icon: "user" };

export const TABS = {
  owner: [
    { name: "Home", icon: "home", switcher: true },
    { name: "Defects", icon: "clipboard", switcher: true, drawnAhead: true },
    { name: "Appointments", icon: "calendar", switcher: true },
    MESSAGES,
    ACCOUNT,
  ],
  staff: [
    { name: "Dashboard", icon: "bar-chart-2", switcher: true },
    { name: "Cases", icon: "clipboard", switcher: true, drawnAhead: true },
    { name: "Bookings", icon: "calendar", switcher: true },
    MESSAGES,
    { name: "Setup", icon: "settings", switcher: true },
  ],
  contractor: [
    { name: "Jobs", icon: "tool" },
    { name: "Day", icon: "calendar" },
    MESSAGES,
    ACCOUNT,
  ],
};
