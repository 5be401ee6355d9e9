import { openDatabaseAsync } from "expo-sqlite";

export const sqlite = { open: () => openDatabaseAsync("dagsaga.db") };
