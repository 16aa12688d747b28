import { format } from 'node:util';

const messages: string[] = [];

// Collected instead of thrown, because React and the app catch errors.
for (const level of ['error', 'warn'] as const) {
  console[level] = (...values) => {
    messages.push(new Error(`console.${level}: ${format(...values)}`).stack!);
  };
}

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(unexpectedMessages.join('\n\n'));
  }
});
