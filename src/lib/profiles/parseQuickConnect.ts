import type { z } from 'zod';

import type { SshEndpoint } from '../ssh/SshTransport';
import { hostSchema, isIpv6Address, portTextSchema, usernameSchema } from './profileRules';

const DEFAULT_PORT_TEXT = '22';
const URL_SCHEME = /^(ssh|sftp):\/\//i;
/** Options of `ssh` that take no value and do not affect which server is reached. */
const IGNORED_FLAGS = /^-[46AaCqTtvXxY]+$/;

interface EndpointTexts {
  username?: string;
  host?: string;
  port?: string;
}

/** Parses `[user@]host[:port]`, with or without a URL scheme. */
function parseDestination(destination: string): EndpointTexts {
  const isUrl = URL_SCHEME.test(destination);
  const authority = isUrl ? destination.replace(URL_SCHEME, '').replace(/\/.*/, '') : destination;
  const separatorIndex = authority.lastIndexOf('@');
  const user = separatorIndex === -1 ? undefined : authority.slice(0, separatorIndex);
  if (user?.includes(':')) throw new Error('Leave the password out: Twinport asks for it when it connects');

  const username = isUrl && user ? decodeURIComponent(user) : user;
  const address = authority.slice(separatorIndex + 1);
  if (isIpv6Address(address)) return { username, host: `[${address}]` };
  const [, host = address, port] = /^(\[.*\]|[^:[]*):(.*)$/.exec(address) ?? [];
  return { username, host, port };
}

/** Parses the arguments of `ssh`. As in OpenSSH, the first value of each setting wins. */
function parseCommandArguments(commandArguments: string[]): EndpointTexts {
  const texts: EndpointTexts = {};
  const remainingArguments = [...commandArguments];
  for (let argument; (argument = remainingArguments.shift()) !== undefined;) {
    if (IGNORED_FLAGS.test(argument)) continue;
    if (argument.startsWith('-')) {
      const option = argument.slice(0, 2);
      const value = argument.slice(2) || (remainingArguments.shift() ?? '');
      if (option === '-p') texts.port ??= value;
      else if (option === '-l') texts.username ??= value;
      // The identity file of -i is on another computer, so the user chooses a key when signing in.
      else if (option !== '-i')
        throw new Error(`Quick connect cannot use ${option}. Add a connection instead`);
    } else {
      if (texts.host !== undefined)
        throw new Error('Leave the remote command out, and run it in the terminal');
      const destination = parseDestination(argument);
      texts.host = destination.host;
      texts.username ??= destination.username;
      texts.port ??= destination.port;
    }
  }
  return texts;
}

function parseField<Value>(schema: z.ZodType<Value, string>, text: string): Value {
  const result = schema.safeParse(text);
  if (!result.success) throw new Error(result.error.issues[0]?.message);
  return result.data;
}

/**
 * Parses `user@host:port`, an `ssh://` URL or an `ssh` command line. Throws an Error whose message tells
 * the user what to change.
 */
export function parseQuickConnect(text: string): SshEndpoint {
  const [firstWord = '', ...otherWords] = text
    .trim()
    .replace(/^\$\s+/, '')
    .split(/\s+/)
    .map((word) => word.replace(/^(["'])(.*)\1$/, '$2'));
  const isCommand = firstWord.toLowerCase() === 'ssh' && otherWords.length > 0;
  const texts = parseCommandArguments(isCommand ? otherWords : [firstWord, ...otherWords]);

  const host = parseField(hostSchema, texts.host ?? '');
  if (!texts.username) throw new Error(`Add the username, like deploy@${host}`);
  const port = parseField(portTextSchema, texts.port ?? DEFAULT_PORT_TEXT);
  return { username: parseField(usernameSchema, texts.username), host, port };
}
