import { createContext, use } from "react";

export const LookContext = createContext(null);

/** The window's size and shape, the text scale, and whether motion is reduced. */
export const useLook = () => use(LookContext);

/** Strings, dates and numbers in the app's language. */
export const useWording = () => useLook().wording;
