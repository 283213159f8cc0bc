import { useState } from 'react';

export interface SheetState {
  isOpen: boolean;
  onClose(): void;
}

/** Spread the result onto a sheet, and call `open` to show it. */
export function useSheet(): SheetState & { open(): void } {
  const [isOpen, setIsOpen] = useState(false);

  return {
    isOpen,
    open: () => setIsOpen(true),
    onClose: () => setIsOpen(false),
  };
}
