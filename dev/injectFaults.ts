import type { Services } from '../src/core/services';

/**
 * Makes one stand-in reject (`?fail=save`) or never answer (`?stall=export`), which brings the
 * app's error and waiting states within reach.
 */
export function injectFaults(
  parameters: URLSearchParams,
  { fileSystem, audioOutput, shareSheet, filePicker }: Services,
): void {
  function replaceOperation(target: string | null, operation: () => Promise<never>): void {
    if (target === 'storage') fileSystem.listFiles = operation;
    if (target === 'save') fileSystem.writeFile = operation;
    if (target === 'sound') audioOutput.loadSample = operation;
    if (target === 'export') shareSheet.shareFile = operation;
  }
  replaceOperation(parameters.get('fail'), () => Promise.reject(new Error('injected failure')));
  replaceOperation(parameters.get('stall'), () => new Promise(() => undefined));

  // `?fail=render`: a name that cannot become text makes the Import screen throw while rendering.
  if (parameters.get('fail') === 'render') {
    filePicker.pickFile = async () => ({
      name: Object.create(null),
      byteCount: 0,
      readBytes: async () => new Uint8Array(),
    });
  }
}
