import { createContext } from 'react';

/** Whether a `ListItem` draws a separator above itself. */
export const SeparatorContext = createContext(false);
