import { createContext } from 'react';

/** False while the enclosing screen is covered by another. */
export const ScreenFocusContext = createContext(true);
