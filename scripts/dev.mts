// Starts the development server, Metro and the browser preview.
// Arguments select some of them: `npm run dev -- server preview`.
import concurrently from 'concurrently';
import {spawnSync} from 'node:child_process';
import {setTimeout} from 'node:timers/promises';
import {TEST_LOGINS, TEST_PASSWORD} from '../dev/testLogins';

const {PORT = '8080', METRO_PORT = '8081', PREVIEW_PORT = '5173'} = process.env;
const apiUrl = `http://127.0.0.1:${PORT}`;

const allCommands = [
  {
    name: 'server',
    address: apiUrl,
    command: 'go -C server run ./dev',
    env: {PORT},
  },
  {
    name: 'metro',
    address: `http://127.0.0.1:${METRO_PORT}`,
    command: `react-native start --port ${METRO_PORT} --no-interactive`,
  },
  {
    name: 'preview',
    address: `http://127.0.0.1:${PREVIEW_PORT}`,
    command: `vite --port ${PREVIEW_PORT}`,
    env: {VITE_API_URL: apiUrl},
  },
];
const selectedNames = process.argv.slice(2);
const commands = allCommands.filter(
  ({name}) => selectedNames.length === 0 || selectedNames.includes(name),
);

async function printSummaryWhenReady() {
  while (!(await fetch(`${apiUrl}/readyz`).catch(() => null))?.ok) {
    await setTimeout(500, undefined, {ref: false});
  }
  const lines = [
    '\nTruebite is running. Press Ctrl-C to stop it.\n',
    ...commands.map(({name, address}) => `  ${name.padEnd(9)}${address}`),
    `\nTest logins, with the password ${TEST_PASSWORD}:\n`,
    ...Object.entries(TEST_LOGINS).map(
      ([role, email]) => `  ${role.padEnd(9)}${email}`,
    ),
  ];
  console.log(`${lines.join('\n')}\n`);
}

if (spawnSync('go', ['version']).error) {
  console.error(
    'Go was not found on PATH. Install Go 1.26 or newer from https://go.dev/dl.',
  );
  process.exit(1);
}

// The server reports an unreachable PostgreSQL and exits, which stops the rest.
const {result} = concurrently(commands, {
  prefixColors: ['auto'],
  killOthersOn: ['failure', 'success'],
});
void printSummaryWhenReady();
await result.catch(() => process.exit(1));
