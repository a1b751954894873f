// A browser talks to the server that served the page.

export const SERVER_URL = window.location.origin;
