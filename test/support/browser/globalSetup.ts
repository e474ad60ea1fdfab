import { startPreviewServer, type PreviewServer } from '../../../dev/browser/startPreviewServer';

declare global {
  var previewServer: PreviewServer;
}

/** Starts the preview once for the whole run. The workers inherit its URL through the environment. */
export default async function startPreview() {
  globalThis.previewServer = await startPreviewServer();
  process.env.TWINPORT_PREVIEW_URL = previewServer.url;
}
