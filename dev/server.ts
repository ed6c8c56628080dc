import { execSync, spawn } from 'node:child_process';
import path from 'node:path';

import { createScratchDatabase, type ScratchDatabase } from './database';

const BACKEND_FOLDER = path.join(__dirname, '../lipijodi-backend');
const LOOPBACK = '127.0.0.1';
const FROM_SOURCE = ['--import', 'tsx', 'src/main.ts'];

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  /** Sends SIGTERM, and resolves with the exit code. */
  stop(): Promise<number | null>;
}

export interface ScratchServer extends ServerProcess {
  database: ScratchDatabase;
}

/** Builds what `npm start` runs, and returns Node's arguments for it. */
export function buildRelease(): string[] {
  execSync('npm run build', { cwd: BACKEND_FOLDER });
  return ['dist/main.js'];
}

/** Runs the real server on loopback. If it exits instead, this rejects with what it printed. */
export function spawnServer(
  settings: Record<string, string | undefined>,
  nodeArgs: string[] = FROM_SOURCE,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArgs, {
    cwd: BACKEND_FOLDER,
    env: { ...process.env, PORT: '0', BIND_ADDRESS: LOOPBACK, LOG_LEVEL: 'info', ...settings },
  });
  const exited = new Promise<number | null>((resolve) => child.once('close', resolve));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }

  function stop(): Promise<number | null> {
    // A second signal would cut the shutdown short.
    if (!child.killed) child.kill();
    return exited;
  }

  return new Promise((resolve, reject) => {
    child.stdout.on('data', function awaitPort(): void {
      const port = /"port":(\d+),"msg":"listening"/.exec(output)?.[1];
      if (!port) return;
      child.stdout.off('data', awaitPort);
      resolve({
        url: `http://${LOOPBACK}:${port}`,
        pid: Number(child.pid),
        output: () => output,
        stop,
      });
    });
    void exited.then((code) => reject(new Error(`The server exited with ${code}: ${output}`)));
  });
}

/** The real server on a database of its own, which `stop` drops. Port 0 takes any free port. */
export async function startScratchServer(port = 0, nodeArgs?: string[]): Promise<ScratchServer> {
  const database = await createScratchDatabase();
  try {
    const server = await spawnServer({ DATABASE_URL: database.url, PORT: String(port) }, nodeArgs);
    return { ...server, database, stop: () => server.stop().finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
