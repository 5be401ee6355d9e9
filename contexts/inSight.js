import { createContext } from "react";

/** False inside what is drawn ahead of time. No thumbnail is made there: it may need a download. */
export const InSightContext = createContext(true);
