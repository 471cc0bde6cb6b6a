/** The tests use five consecutive ports from E2E_BASE_PORT. */
export const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 19000);

export const PORTS = {
  api: BASE_PORT,
  preview: BASE_PORT + 1,
  smtp: BASE_PORT + 2,
  inbox: BASE_PORT + 3,
  metro: BASE_PORT + 4,
};

export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;
