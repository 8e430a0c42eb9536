import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

// Serves the API on the local network, then starts Expo for a development build that calls it.

const address =
  process.env.LAN_ADDRESS ??
  Object.values(networkInterfaces())
    .flat()
    .find(
      (each) =>
        each?.family === 'IPv4' && /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./.test(each.address),
    )?.address;
if (!address) {
  console.error(
    "No local network was found. Set LAN_ADDRESS to this computer's address on the phone's network.",
  );
  process.exit(1);
}

const port = process.env.PORT ?? '3000';
const apiUrl = `http://${address}:${port}`;
console.log(`Anyone on this network can reach the demo at ${apiUrl} until you stop it.`);

const api = spawn(process.execPath, ['--import', 'tsx', 'apps/api/src/main.ts', 'serve'], {
  env: { ...process.env, HOST: address, PORT: port, PUBLIC_URL: apiUrl },
  stdio: ['ignore', 'pipe', 'inherit'],
});
api.on('exit', (code) => process.exit(code ?? 1));

function startExpo(): void {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--dev-client', ...process.argv.slice(2)], {
    cwd: 'apps/mobile',
    env: {
      ...process.env,
      API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'inherit',
  });
  expo.on('exit', () => api.kill());
  process.on('exit', () => expo.kill());
}

createInterface({ input: api.stdout }).on('line', (line) => {
  console.log(line);
  if (line.includes('running at')) startExpo();
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => api.kill());
