import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

const API_PORT = 8000;
const POETRY = 'poetry -C server run';

const { localhost: isLoopbackOnly } = parseArgs({ options: { localhost: { type: 'boolean' } } }).values;

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

const host = (isLoopbackOnly ? undefined : findLanAddress()) ?? 'localhost';
process.env.DJANGO_SETTINGS_MODULE = 'dev.settings';
process.env.PUBLIC_URL ??= `http://${host}:${API_PORT}`;
process.env.EXPO_PUBLIC_DEV_HOST = host;

const preparation = spawnSync(`${POETRY} python manage.py prepare_database`, {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
Browser preview        http://localhost:8081
Patients' WhatsApp     http://${host}:${API_PORT}/dev/whatsapp
Other stand-ins        http://${host}:${API_PORT}/dev
`);

const { result } = concurrently(
  [
    // Raw output keeps Metro on the terminal, where it prints its QR code.
    { name: 'app', command: `expo start dev ${isLoopbackOnly ? '--localhost' : '--lan'}`, raw: true },
    {
      name: 'api',
      command: `${POETRY} python manage.py runserver ${isLoopbackOnly ? '127.0.0.1' : '0.0.0.0'}:${API_PORT}`,
    },
    {
      name: 'jobs',
      command: `${POETRY} celery --quiet --app config worker --beat --queues short,integrations,long --concurrency 2`,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => process.exit(1));
