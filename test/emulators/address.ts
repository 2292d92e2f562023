import { emulatorPorts } from '../../dev/ports';

export const HOST = '127.0.0.1';

/** Tests take this port and the nine above it, apart from those of `npm run dev`. */
export const APP_PORT = Number(process.env.TEST_PORT ?? 18080);

export const PORTS = emulatorPorts(APP_PORT);
