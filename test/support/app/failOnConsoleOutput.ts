import { format } from 'node:util';

let messages: string[] = [];

function recordMessage(...args: unknown[]) {
  messages.push(format(...args));
}

beforeEach(() => {
  messages = [];
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
