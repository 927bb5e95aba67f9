/** The browser build is served by the server that it talks to. */
export const serverAddress = (): string => window.location.origin;
