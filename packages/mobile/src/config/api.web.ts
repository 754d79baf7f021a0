// The preview is served by its backend, under /app/.
const { origin, pathname } = window.location;

export const API_BASE_URL: string =
  origin + (/^(.*)\/app(\/|$)/.exec(pathname)?.[1] ?? '');
export const IS_PREVIEW: boolean = true;
