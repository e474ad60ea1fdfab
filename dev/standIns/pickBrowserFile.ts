import { formatBytes } from '@/lib/text/format';
import type { PickedFile } from '@/services/Services';

/** The browser's stand-in for the document picker. */
export async function pickBrowserFile(maxBytes: number): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  if (file.size > maxBytes) throw new Error(`${file.name} is larger than ${formatBytes(maxBytes)}.`);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
