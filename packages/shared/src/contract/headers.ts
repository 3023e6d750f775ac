/** On every API answer: the server's clock in epoch milliseconds, to correct the phone's. */
export const SERVER_TIME_HEADER = "x-server-time";

/** Sent as "cookie" by the web app, which keeps its refresh token out of scripts' reach. */
export const TOKEN_TRANSPORT_HEADER = "x-token-transport";
