import { getResolvedKind } from './entryKinds';
import type { FileEntry } from './FileSystem';

export type FileCategory =
  | 'directory'
  | 'directoryLink'
  | 'brokenLink'
  | 'special'
  | 'script'
  | 'code'
  | 'config'
  | 'text'
  | 'table'
  | 'database'
  | 'key'
  | 'archive'
  | 'image'
  | 'video'
  | 'audio'
  | 'pdf'
  | 'unknown';

export interface FileType {
  category: FileCategory;
  description: string;
  /** How the viewer opens the file, or null if it cannot. Text is checked again by its content. */
  viewer: 'text' | 'image' | null;
}

/** Category, viewer, and for each description its space-separated extensions or whole names. */
const TYPE_GROUPS: [FileCategory, FileType['viewer'], Record<string, string>][] = [
  [
    'script',
    'text',
    {
      'Shell script': 'sh bash zsh fish bashrc zshrc profile bash_profile bash_logout',
      'PowerShell script': 'ps1',
      'Batch file': 'bat cmd',
    },
  ],
  [
    'code',
    'text',
    {
      'JavaScript source': 'js mjs cjs jsx',
      'TypeScript source': 'ts tsx',
      'Python source': 'py',
      'Go source': 'go',
      'Rust source': 'rs',
      'Ruby source': 'rb',
      'PHP source': 'php',
      'Source code': 'c h cc cpp hpp cs java kt swift lua pl scala ex exs vue',
      'HTML document': 'html htm',
      'Style sheet': 'css scss less',
      Makefile: 'makefile mk',
      Patch: 'patch diff',
    },
  ],
  [
    'config',
    'text',
    {
      'JSON document': 'json jsonl',
      'YAML document': 'yml yaml',
      'XML document': 'xml plist',
      Dockerfile: 'dockerfile',
      'Environment file': 'env',
      'systemd unit': 'service timer socket',
      'Terraform file': 'tf tfvars hcl',
      'Configuration file': 'conf config cfg cnf ini toml properties gitignore gitconfig htaccess vimrc',
    },
  ],
  ['text', 'text', { 'Text file': 'txt rst readme license', 'Markdown document': 'md', 'Log file': 'log' }],
  ['table', 'text', { 'CSV table': 'csv tsv' }],
  ['table', null, { Spreadsheet: 'xls xlsx ods', 'Parquet table': 'parquet' }],
  ['database', 'text', { 'SQL file': 'sql' }],
  ['database', null, { Database: 'db sqlite sqlite3 rdb' }],
  [
    'key',
    'text',
    {
      'Key or certificate': 'pem key crt cer csr id_rsa id_ecdsa id_ed25519',
      'Public key': 'pub',
      'SSH key list': 'authorized_keys known_hosts',
    },
  ],
  [
    'archive',
    null,
    {
      Archive: 'zip tar gz tgz bz2 xz zst 7z rar',
      Package: 'deb rpm apk jar war whl',
      'Disk image': 'iso img dmg qcow2',
    },
  ],
  [
    'image',
    'image',
    {
      'PNG image': 'png',
      'JPEG image': 'jpg jpeg',
      'GIF image': 'gif',
      'WebP image': 'webp',
      'SVG image': 'svg',
      Image: 'avif heic ico',
    },
  ],
  ['video', null, { Video: 'mp4 mov mkv webm avi' }],
  ['audio', null, { Audio: 'mp3 m4a wav flac ogg' }],
  ['pdf', null, { 'PDF document': 'pdf' }],
];

const TYPES_BY_EXTENSION = new Map(
  TYPE_GROUPS.flatMap(([category, viewer, descriptions]) =>
    Object.entries(descriptions).flatMap(([description, extensions]) =>
      extensions
        .split(' ')
        .map((extension): [string, FileType] => [extension, { category, description, viewer }]),
    ),
  ),
);

/** The number that logrotate appends, as in `access.log.1`. */
const ROTATION_SUFFIX = /\.\d+$/;

/** Returns the lower-case text after the last dot, or the whole name if it has none. */
export function getExtension(name: string): string {
  const baseName = name.replace(ROTATION_SUFFIX, '');
  return baseName.slice(baseName.lastIndexOf('.') + 1).toLowerCase();
}

export function getFileType(entry: FileEntry): FileType {
  switch (getResolvedKind(entry)) {
    case 'dir':
      return entry.kind === 'symlink'
        ? { category: 'directoryLink', description: 'Link to a folder', viewer: null }
        : { category: 'directory', description: 'Folder', viewer: null };
    case 'symlink':
      return { category: 'brokenLink', description: 'Broken link', viewer: null };
    case 'special':
      return { category: 'special', description: 'Device, socket or pipe', viewer: null };
    case 'file': {
      const fileType = TYPES_BY_EXTENSION.get(getExtension(entry.name)) ?? {
        category: 'unknown',
        description: 'File',
        viewer: 'text',
      };
      return entry.kind === 'symlink' ? { ...fileType, description: 'Link to a file' } : fileType;
    }
  }
}
