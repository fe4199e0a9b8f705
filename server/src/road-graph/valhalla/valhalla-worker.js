// The child process of ValhallaEngine. It is JavaScript so that Node runs it without a loader.
const { Actor } = require('@valhallajs/valhallajs');

const actor = new Actor(process.argv[2]);

process.on('message', async ({ id, action, query }) => {
  try {
    process.send({ id, result: await actor[action](query) });
  } catch ({ code, message }) {
    process.send({ id, error: { code, message } });
  }
});

// Ctrl-C and service managers signal the whole process group. The worker must outlive the
// requests that its parent is draining, so it ends only with the channel.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => {});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
