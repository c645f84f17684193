import { appendFile, readFile } from 'node:fs/promises';

/** The server side of the local push channel: it records each push for the dev console. */
export function createFilePushChannel(logPath) {
  return {
    send: (endpoint, message) =>
      appendFile(logPath, `${JSON.stringify({ endpoint, ...message })}\n`),
    async listPushes() {
      const lines = (await readFile(logPath, { encoding: 'utf8', flag: 'a+' })).split('\n');
      return lines
        .filter(Boolean)
        .map((line) => JSON.parse(line))
        .reverse();
    },
  };
}
