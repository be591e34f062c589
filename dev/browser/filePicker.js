// Resolves to the File that the user picks from disk, or to null when they cancel.
export function pickFile(accept = '') {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const documentPicker = {
  async pickDocument() {
    const file = await pickFile();
    return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
  },
};
