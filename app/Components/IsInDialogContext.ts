import { createContext } from 'react';

/** True for the fields of a `Dialog`. */
export const IsInDialogContext = createContext(false);
