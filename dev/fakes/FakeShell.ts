import { joinPath } from '../../src/lib/files/paths';
import type { Shell, ShellEnd, ShellListener } from '../../src/lib/ssh/SshTransport';
import type { FakeServer } from './FakeServer';
import type { DirectoryNode, TreeNode } from './MemoryTree';

const CONTROL_C = '\x03';
const CONTROL_D = '\x04';
const DELETE = '\x7f';
const ESCAPE_SEQUENCE = /\x1b(\[[\d;]*[A-Za-z~]|O[A-Z])?/g;
const MAX_CAT_BYTES = 64 * 1024;

const COLOR_CODES = { green: 32, blue: 34, cyan: 36 };

function colorText(text: string, color: keyof typeof COLOR_CODES): string {
  return `\x1b[${COLOR_CODES[color]}m${text}\x1b[0m`;
}

function colorName(name: string, node: TreeNode): string {
  if (node.kind === 'dir') return colorText(name, 'blue');
  if (node.kind === 'symlink') return colorText(name, 'cyan');
  return node.mode & 0o100 ? colorText(name, 'green') : name;
}

/** Returns the visible names, in lines of at most `maxLineLength` characters. */
function formatListing(directory: DirectoryNode, maxLineLength: number): string {
  let listing = '';
  let lineLength = 0;
  for (const [name, node] of directory.children) {
    if (name.startsWith('.')) continue;
    const isSameLine = lineLength > 0 && lineLength + 2 + name.length <= maxLineLength;
    if (lineLength > 0) listing += isSameLine ? '  ' : '\n';
    lineLength = name.length + (isSameLine ? lineLength + 2 : 0);
    listing += colorName(name, node);
  }
  return `${listing}\n`;
}

/** A shell on a PTY: it echoes its input and runs cat, cd, clear, echo, exit, ls, pwd, `stty size` and whoami. */
export class FakeShell implements Shell {
  private readonly decoder = new TextDecoder();
  private readonly server: FakeServer;
  private readonly hostName: string;
  private readonly listener: ShellListener;
  private workingPath: string;
  private size = { cols: 80, rows: 24 };
  private line: string[] = [];
  private pendingOutput = '';
  private pendingEnd: ShellEnd | null = null;
  private isPaused = false;
  private hasEnded = false;

  constructor(server: FakeServer, hostName: string, listener: ShellListener) {
    this.server = server;
    this.hostName = hostName;
    this.listener = listener;
    this.workingPath = server.homePath;
    this.printPrompt();
  }

  write(bytes: Uint8Array): void {
    const text = this.decoder.decode(bytes, { stream: true });
    this.server.shellInput += text;
    for (const character of text.replace(ESCAPE_SEQUENCE, '')) {
      if (!this.pendingEnd) this.handleCharacter(character);
    }
  }

  resize(cols: number, rows: number): void {
    this.size = { cols, rows };
  }

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    this.scheduleDelivery();
  }

  close(): void {
    this.end({ type: 'exited', exitCode: null });
  }

  end(shellEnd: ShellEnd): void {
    this.pendingEnd ??= shellEnd;
    this.resume();
  }

  private handleCharacter(character: string): void {
    if (character === '\r' || character === '\n') {
      this.print('\n');
      this.print(this.runCommand(this.line.join('').trim()));
      this.printPrompt();
    } else if (character === CONTROL_C) {
      this.print('^C\n');
      this.printPrompt();
    } else if (character === CONTROL_D && this.line.length === 0) {
      this.print(this.runCommand('exit'));
    } else if (character === DELETE) {
      if (this.line.pop()) this.print('\b \b');
    } else if (character >= ' ') {
      this.line.push(character);
      this.print(character);
    }
  }

  /** Returns the output of `commandLine`. */
  private runCommand(commandLine: string): string {
    const words = commandLine.match(/'[^']*'|"[^"]*"|\S+/g) ?? [];
    const [command = '', ...args] = words.map((word) => word.replace(/^(['"])(.*)\1$/, '$2'));
    const operand = args.find((argument) => !argument.startsWith('-'));
    if (Object.hasOwn(this.server.commandOutputs, commandLine))
      return `${this.server.commandOutputs[commandLine]}\n`;
    switch (command) {
      case '':
        return '';
      case 'echo':
        return `${args.join(' ')}\n`;
      case 'pwd':
        return `${this.workingPath}\n`;
      case 'whoami':
        return `${this.server.tree.user.name}\n`;
      case 'stty':
        return `${this.size.rows} ${this.size.cols}\n`;
      case 'clear':
        return '\x1b[H\x1b[2J';
      case 'exit':
        this.pendingEnd = { type: 'exited', exitCode: Number(operand) || 0 };
        return 'logout\n';
      case 'cd':
        return this.runFileCommand(command, operand ?? this.server.homePath);
      case 'ls':
      case 'cat':
        return this.runFileCommand(command, operand ?? '.');
      default:
        return `bash: ${command}: command not found\n`;
    }
  }

  private runFileCommand(command: 'cd' | 'ls' | 'cat', operand: string): string {
    const path = operand.startsWith('/') ? operand : joinPath(this.workingPath, operand);
    const location = this.server.tree.locate(path, true);
    const node = location?.node;
    if (command === 'cd' && location && node?.kind === 'dir') {
      this.workingPath = location.path;
      return '';
    }
    if (command === 'ls' && node?.kind === 'dir') return formatListing(node, this.size.cols);
    if (command === 'cat' && node?.kind === 'file') {
      return new TextDecoder().decode(node.content.read(0, MAX_CAT_BYTES));
    }
    return `${command}: ${operand}: No such file or directory\n`;
  }

  private printPrompt(): void {
    this.line = [];
    if (this.pendingEnd) return;
    const account = colorText(`${this.server.tree.user.name}@${this.hostName}`, 'green');
    this.print(`${account}:${colorText(this.workingPath.replace(this.server.homePath, '~'), 'blue')}$ `);
  }

  private print(text: string): void {
    this.pendingOutput += text.replaceAll('\n', '\r\n');
    this.scheduleDelivery();
  }

  private scheduleDelivery(): void {
    void Promise.resolve().then(() => this.deliverOutput());
  }

  private deliverOutput(): void {
    if (this.isPaused || this.hasEnded) return;
    const output = this.pendingOutput;
    this.pendingOutput = '';
    if (output !== '') this.listener.onData(new TextEncoder().encode(output));
    if (this.pendingEnd) {
      this.hasEnded = true;
      this.listener.onEnd(this.pendingEnd);
    }
  }
}
