import { createContext, use } from "react";
import { useStore } from "zustand";
import { WEEKDAY_COLORS } from "../constants/weekdayColors";
import { weekdayIndex } from "../utils/days";

export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);

export const useActions = () => useServices().actions;

export const useDevice = () => useServices().device;

export const useAppStore = (name, select) => useStore(useServices().stores[name], select);

export const useSetting = (name) => useAppStore("settings", (settings) => settings[name]);

export const useToday = () => useAppStore("calendar", ({ today }) => today);

export const useDayColor = (day) => WEEKDAY_COLORS[useSetting("weekdayColors")][weekdayIndex(day)];
