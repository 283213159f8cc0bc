import './showSheet.css';

interface SheetOptions {
  title: string;
  content: HTMLElement[];
  /** Closes the sheet when aborted. */
  signal?: AbortSignal;
}

export function createParagraph(text: string): HTMLElement {
  const paragraph = document.createElement('p');
  paragraph.textContent = text;
  return paragraph;
}

/** Stands in for system UI inside `#phone`. Resolves when the sheet closes. */
export function showSheet({
  title,
  content,
  signal,
}: SheetOptions): Promise<void> {
  const phone = document.getElementById('phone');
  if (!phone) {
    throw new Error(`sheet "${title}": the page has no #phone element`);
  }

  const heading = document.createElement('h2');
  heading.textContent = title;

  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close';

  const header = document.createElement('header');
  header.append(heading, closeButton);

  const sheet = document.createElement('div');
  sheet.className = 'system-sheet';
  sheet.role = 'dialog';
  sheet.ariaLabel = title;
  sheet.append(header, ...content);

  const backdrop = document.createElement('div');
  backdrop.className = 'system-sheet-backdrop';
  backdrop.append(sheet);
  phone.append(backdrop);
  closeButton.focus({ preventScroll: true });

  return new Promise(resolve => {
    function closeSheet(): void {
      backdrop.remove();
      resolve();
    }

    closeButton.addEventListener('click', closeSheet);
    signal?.addEventListener('abort', closeSheet);
  });
}
