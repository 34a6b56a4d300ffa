import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

/** Returns the object made by createSession. */
export const useSession = () => useContext(SessionContext);
