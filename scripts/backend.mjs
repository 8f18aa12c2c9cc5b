import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const backendDirectory = fileURLToPath(new URL('../backend', import.meta.url));
export const pythonPath = `${backendDirectory}/.venv/bin/python`;

if (!existsSync(pythonPath)) {
  console.error("The server's packages are not installed. Run: poetry -C backend install");
  process.exit(1);
}
