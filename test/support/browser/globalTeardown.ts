export default function stopPreview() {
  return previewServer.stop();
}
