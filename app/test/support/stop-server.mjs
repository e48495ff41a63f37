export default function stopServer() {
  return globalThis.harness.stop();
}
