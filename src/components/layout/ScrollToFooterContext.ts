import { createContext } from 'react';

/** Scrolls to the start of a Screen's footer. Defined only inside a footer that scrolls. */
export const ScrollToFooterContext = createContext<(() => void) | undefined>(undefined);
