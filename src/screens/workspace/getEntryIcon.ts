import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import type { FileCategory } from '@/lib/files/fileTypes';
import type { Side } from '@/stores/workspace/paneStore';

/** A category without a colour takes that of its side. */
const CATEGORY_ICONS: Record<FileCategory, { name: IconName; color?: ColorName }> = {
  directory: { name: 'directory' },
  directoryLink: { name: 'directoryLink' },
  brokenLink: { name: 'link', color: 'textTertiary' },
  special: { name: 'fileSpecial', color: 'textTertiary' },
  script: { name: 'terminal', color: 'success' },
  code: { name: 'fileCode', color: 'teal' },
  config: { name: 'fileConfig', color: 'teal' },
  text: { name: 'fileText', color: 'textSecondary' },
  table: { name: 'fileTable', color: 'success' },
  database: { name: 'fileDatabase', color: 'accent' },
  key: { name: 'key', color: 'warning' },
  archive: { name: 'fileArchive', color: 'warning' },
  image: { name: 'fileImage', color: 'pink' },
  video: { name: 'fileVideo', color: 'pink' },
  audio: { name: 'fileAudio', color: 'pink' },
  pdf: { name: 'filePdf', color: 'pink' },
  unknown: { name: 'file', color: 'textSecondary' },
};

export function getEntryIcon(category: FileCategory, side: Side): { name: IconName; color: ColorName } {
  return { color: side, ...CATEGORY_ICONS[category] };
}
