import { createContext, use } from "react";

export const RevealContext = createContext(null);

/** A function that scrolls the page or sheet to one of the views inside it. */
export const useReveal = () => use(RevealContext);
