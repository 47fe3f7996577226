import { createContext, use } from "react";
import { StoresProvider } from "./StoresContext";

const ServicesContext = createContext(null);

/** Hands the app its services (see services/interfaces.js), and runs its stores on them. */
export function ServicesProvider({ services, children }) {
    return (
        <ServicesContext value={services}>
            <StoresProvider services={services}>{children}</StoresProvider>
        </ServicesContext>
    );
}

export const useServices = () => use(ServicesContext);
