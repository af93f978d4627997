import { format } from 'node:util';

// Throwing from console.error would be caught by React or by a promise chain, so the
// messages are collected and the test fails afterwards.
const messages = [];

beforeEach(() => {
  console.error = (...values) => messages.push(format(...values));
  console.warn = console.error;
});

afterEach(() => {
  const output = messages.splice(0).join('\n\n');
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
