/** On every API reply, so that the app can tell one from the login page of a truck stop's Wi-Fi. */
export const API_MARK_HEADER = 'x-trucking-api';

/** The server closes a socket with this code when the client should check its access and fetch afresh. */
export const CLOSE_AND_RESYNC = 4001;

/** Whether a request that was refused with this HTTP status may succeed if it is sent again unchanged. */
export const isWorthRetrying = (status) => status >= 500 || status === 408 || status === 429;
