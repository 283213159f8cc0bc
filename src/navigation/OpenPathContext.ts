import { createContext } from 'react';

/** Opens the screen that an in-app path such as `/orders/42` names. */
export const OpenPathContext = createContext<(path: string) => void>(() => {});
