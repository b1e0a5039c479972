const os = require('node:os');
const path = require('node:path');

const API_PORT = Number(process.env.E2E_PORT ?? 8100);
const PREVIEW_PORT = API_PORT + 1;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/gable');
databaseUrl.pathname += `_e2e_${API_PORT}`;

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  SERVER_ENV: {
    DATABASE_URL: databaseUrl.href,
    HOST: '127.0.0.1',
    LOG_LEVEL: 'WARNING',
    STORAGE_DIRECTORY: path.join(os.tmpdir(), `gable-e2e-${API_PORT}`),
  },
};
