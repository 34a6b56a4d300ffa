import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts a server with stand-ins in a process of its own. Pass the old `port` to restart one. */
export async function startServerProcess(databaseUrl, { port = 0, environment } = {}) {
  const child = fork(new URL('serverProcessEntry.js', import.meta.url), {
    execArgv: [],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      LOG_LEVEL: 'silent',
      ...environment,
    },
  });
  const exited = once(child, 'exit');
  const [message] = await Promise.race([once(child, 'message'), exited]);
  if (!message?.port) throw new Error('the server process exited before it listened');
  return {
    child,
    port: message.port,
    url: `http://127.0.0.1:${message.port}`,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
