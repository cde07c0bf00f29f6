import { prepareDevEnvironment } from './dev-environment.ts';

// Runs before the watcher, which would keep `npm run dev` alive after a failure.
const { close } = await prepareDevEnvironment();
await close();
