// This module is the child process of `ValhallaProcess`, and is JavaScript so that Node runs it
// without a loader.
const { Actor } = require('@valhallajs/valhallajs');

const actor = new Actor(process.argv[2]);

process.on('message', async ({ id, action, query }) => {
  try {
    process.send({ id, result: await actor[action](query) });
  } catch ({ code, message }) {
    process.send({ id, error: { code, message } });
  }
});

// SIGINT and SIGTERM reach the whole process group. The worker must serve the requests that its
// parent is draining, so it exits only when the IPC channel disconnects.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
