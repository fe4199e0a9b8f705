import { Supervisor } from './Supervisor';

describe('Supervisor', () => {
  it('stops resources in reverse order of addition', async () => {
    const supervisor = new Supervisor();
    const stoppedNames: string[] = [];
    supervisor.add({ stop: async () => stoppedNames.push('database') });
    supervisor.add({ stop: async () => stoppedNames.push('server') });

    await supervisor.stopAll();

    expect(stoppedNames).toEqual(['server', 'database']);
  });

  it('sends SIGTERM to a running child process', async () => {
    const supervisor = new Supervisor();
    const exited = supervisor.runNode(
      'The server',
      ['--eval', 'setInterval(() => {}, 1000)'],
      {},
    );

    await Promise.all([
      expect(exited).rejects.toThrow('The server exited with SIGTERM'),
      supervisor.stopAll(),
    ]);
  });

  it('reports the exit status of a failed process', async () => {
    const exited = new Supervisor().runNode(
      'import-roads',
      ['--eval', 'process.exit(3)'],
      {},
    );

    await expect(exited).rejects.toThrow('import-roads exited with status 3');
  });
});
