export default function stopStack(): Promise<void> {
  return globalThis.stopTestStack();
}
