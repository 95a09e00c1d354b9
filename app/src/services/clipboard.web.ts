/** Plain http has only the old copy command. A hidden field would lose its focus to an open sheet. */
function copyByCommand(text: string): boolean {
  const fill = (event: ClipboardEvent): void => {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  };
  // Safari runs the command only while something is selected.
  const selected = document.body.appendChild(document.createElement('span'));
  selected.textContent = text;
  document.getSelection()?.selectAllChildren(selected);
  document.addEventListener('copy', fill);
  const copied = document.execCommand('copy');
  document.removeEventListener('copy', fill);
  selected.remove();
  return copied;
}

export async function writeClipboard(text: string): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return copyByCommand(text);
  }
}
