import { execFileSync } from 'node:child_process';

/** The fault tests run the production build. */
export default function buildServer() {
  execFileSync('npm', ['run', 'build'], {
    // Vite would otherwise take Vitest's NODE_ENV for the live page.
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
}
