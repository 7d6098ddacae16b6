/** The share sheet and the file picker of the browser preview. */
import type { ReceivedFile } from './fakeExportServices';

/** A page cannot print to a file, so a PDF arrives as the HTML that the phone would print. */
export function downloadFile({ name, mimeType, bytes }: ReceivedFile): void {
  const isPdf = mimeType === 'application/pdf';
  const link = document.createElement('a');
  link.download = isPdf ? `${name}.html` : name;
  link.href = URL.createObjectURL(
    new Blob([bytes.slice()], { type: isPdf ? 'text/html' : mimeType }),
  );
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function chooseLocalFile(): Promise<Uint8Array | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.item(0);
  return file ? new Uint8Array(await file.arrayBuffer()) : null;
}
