/** Opens the browser's file chooser. Resolves to null when the user cancels. */
export const chooseFile = (accept = '') =>
  new Promise<File | null>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
