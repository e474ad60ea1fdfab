import { ROOT_ACCOUNT, type FileContent, type MemoryTree } from '../fakes/MemoryTree';
import {
  APP_LOG,
  APP_README,
  COMPOSE_FILE,
  COVER_PNG_BASE64,
  DEPLOY_SCRIPT,
  NGINX_CONFIG,
} from './demoTexts';
import { getDemoTime } from './getDemoTime';

export const APP_PATH = '/var/www/app';
export const DEPLOY_PATH = '/documents/deploy';

/** A name, its content (null for a directory), its age in days, its time of day and its mode. */
type DemoEntry = [name: string, content: FileContent | null, dayCount: number, time: string, mode?: number];

const APP_ENTRIES: DemoEntry[] = [
  ['config', null, 3, '14:02'],
  ['config/nginx.conf', NGINX_CONFIG, 3, '14:02'],
  ['config/production.json', '{\n  "port": 8080,\n  "workers": 4\n}\n', 12, '11:40'],
  ['logs', null, 0, '09:38'],
  ['logs/access.log', { size: 88_000_000 }, 0, '09:38'],
  ['logs/app.log', APP_LOG, 0, '09:38'],
  ['releases', null, 0, '08:15'],
  ['releases/2027-01-04/index.html', { size: 14_200 }, 7, '17:22'],
  ['releases/2027-01-11/index.html', { size: 14_800 }, 0, '08:15'],
  ['.env', 'NODE_ENV=production\nPORT=8080\n', 30, '10:05', 0o600],
  ['backup-2027-01-10.tar.gz', { size: 1_840_000_000 }, 1, '03:00'],
  ['deploy.sh', DEPLOY_SCRIPT, 7, '17:20', 0o755],
  ['docker-compose.yml', COMPOSE_FILE, 3, '14:02'],
  ['dump.sql', { size: 412_000_000 }, 0, '07:00'],
  [
    'og-cover.png',
    Uint8Array.from(atob(COVER_PNG_BASE64), (character) => character.charCodeAt(0)),
    23,
    '16:45',
  ],
  ['README.md', APP_README, 70, '12:30'],
  ['robots.txt', 'User-agent: *\nDisallow: /admin\n', 70, '12:30'],
];

const DEPLOY_ENTRIES: DemoEntry[] = [
  ['certs', null, 5, '10:11'],
  ['certs/fullchain.pem', { size: 3_600 }, 5, '10:11'],
  ['site-build', null, 0, '09:12'],
  ['nginx.conf', NGINX_CONFIG.replace('443 ssl', '443 ssl http2'), 0, '09:30'],
  ['release-2.14.0.zip', { size: 96_400_000 }, 0, '09:20'],
  ['runbook.pdf', { size: 1_100_000 }, 39, '15:02'],
  ['todo.txt', 'Rotate the TLS certificate\nPrune old releases\n', 2, '21:44'],
];

const ODD_NAMES = [
  'quarterly-infrastructure-capacity-report-for-all-regions-and-availability-zones-final-v12.xlsx',
  'résumé 日本語 🚀.txt',
  'دليل الخادم.md',
  'invoice\u202Efdp.exe',
  'line\nbreak.txt',
  '-rf',
  "it's $(whoami) & more.sh",
  'backup 03:00:00?.log',
  ' leading space',
];

function addEntries(tree: MemoryTree, directoryPath: string, entries: DemoEntry[]): void {
  for (const [name, content, dayCount, time, mode] of entries) {
    const path = `${directoryPath}/${name}`;
    const attributes = { modifiedAt: getDemoTime(dayCount, time), ...(mode && { mode }) };
    if (content === null) tree.addDirectory(path, attributes);
    else tree.addFile(path, content, attributes);
  }
}

export function addServerFiles(tree: MemoryTree, homePath: string): void {
  addEntries(tree, APP_PATH, APP_ENTRIES);
  tree.addSymlink(`${APP_PATH}/current`, 'releases/2027-01-11');
  tree.addSymlink(`${homePath}/app`, APP_PATH);
  tree.addFile(`${homePath}/.bashrc`, 'export EDITOR=vi\n');
  tree.addDirectory(`${homePath}/.ssh`, { mode: 0o700 });
  tree.addDirectory(`${homePath}/empty`);

  for (const name of ODD_NAMES) tree.addFile(`${homePath}/odd-names/${name}`, `${name}\n`);
  tree.addSymlink(`${homePath}/odd-names/broken-link`, 'missing');
  tree.addSpecial(`${homePath}/odd-names/app.sock`);
  tree.addFile(`${homePath}/odd-names/unreadable.key`, { size: 1_679 }, { owner: ROOT_ACCOUNT, mode: 0o600 });

  tree.addFile('/etc/hosts', '127.0.0.1 localhost\n', { owner: ROOT_ACCOUNT });
  for (const path of ['/', '/etc', '/home', '/var']) tree.addDirectory(path, { owner: ROOT_ACCOUNT });
  tree.addDirectory('/root', { owner: ROOT_ACCOUNT, mode: 0o700 });
}

export function addNumberedFiles(
  tree: MemoryTree,
  fileCount: number,
  getPath: (fileNumber: number) => string,
): void {
  for (let fileNumber = 1; fileNumber <= fileCount; fileNumber += 1) {
    const size = 200 + ((fileNumber * 7_919) % 76_000);
    tree.addFile(getPath(fileNumber), { size }, { modifiedAt: Date.now() - fileNumber * 60_000 });
  }
}

export function addLocalFiles(tree: MemoryTree): void {
  addEntries(tree, DEPLOY_PATH, DEPLOY_ENTRIES);
  addNumberedFiles(tree, 1_204, (fileNumber) => `${DEPLOY_PATH}/site-build/assets/chunk-${fileNumber}.js`);
  tree.addFile('/documents/access.log', { size: 88_000_000 });
  tree.addFile('/documents/notes.md', '# Notes\n\nThe maintenance window is Sunday, 02:00 UTC.\n');
}
