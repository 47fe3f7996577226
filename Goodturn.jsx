import { ExpoRoot } from "expo-router";
import "./app/globals.css";
import { ServicesProvider } from "./context/ServicesContext";

const routes = require.context("./app", true, /\.jsx?$/);

/** The whole app, on whichever services its entry point hands in. */
export function Goodturn({ services }) {
    return (
        <ServicesProvider services={services}>
            <ExpoRoot context={routes} />
        </ServicesProvider>
    );
}
