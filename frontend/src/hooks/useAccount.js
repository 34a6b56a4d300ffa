import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AccountContext = createContext(null);

/** Returns the object made by createAccount. Only for screens behind sign-in. */
export const useAccount = () => useContext(AccountContext);

/** Returns `{ user, profile }`. A tutor's profile is null. */
export const useIdentity = () => useStore(useAccount().identity.store);

export const useIsOnline = () => useStore(useAccount().connection, ({ isOnline }) => isOnline);
