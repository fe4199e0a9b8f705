import { runSupervised } from '../stack/Supervisor';
import { startTestStack } from '../stack/testStack';

void runSupervised(async (supervisor) => {
  const { urls, exited } = await startTestStack(supervisor, null);
  console.log(`Test stack ready: ${JSON.stringify(urls)}`);
  await exited;
});
