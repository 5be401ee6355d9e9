import { createContext } from "react";

/** False inside what is drawn ahead of time, where nothing takes focus or asks for a thumbnail. */
export const InSightContext = createContext(true);
