// Where a phone finds the backend.

/** Written into the bundle by babel.config.js. */
declare const __API_BASE_URL__: string;

export const API_BASE_URL: string = __API_BASE_URL__;
export const IS_PREVIEW: boolean = false;
