import { useStore } from "zustand";
import { useStores } from "../context/StoresContext";

export const useIsOffline = () => useStore(useStores().network, ({ isOffline }) => isOffline);
