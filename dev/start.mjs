// Starts the dev server and Expo together. Ctrl-C, or either one's exit, stops both.
import concurrently from 'concurrently';

const apiPort = process.env.PORT ?? '8000';
const expoPort = process.env.EXPO_PORT ?? '8081';

const { result } = concurrently(
  [
    {
      name: 'server',
      command: '.venv/bin/python -m dev',
      cwd: 'server',
      env: { PORT: apiPort, PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'app',
      command: `expo start dev --port ${expoPort}`,
      raw: true,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
