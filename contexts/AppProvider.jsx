import { useEffect } from "react";
import { useStore } from "zustand";
import LookProvider from "./LookProvider";
import { ServicesContext } from "./services";

export default function AppProvider({ services, children }) {
  const language = useStore(services.stores.settings, (settings) => settings.language);

  useEffect(() => services.actions.lifecycle.start(), [services]);

  return (
    <ServicesContext value={services}>
      <LookProvider device={services.device} language={language}>
        {children}
      </LookProvider>
    </ServicesContext>
  );
}
