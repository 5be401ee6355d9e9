import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "dagsaga.lock";

/** The lock code's salt and hash. `read` gives null when there is none, and throws on a fault. */
export const secret = {
  read: async () => JSON.parse(await getItemAsync(KEY)),
  write: (value) => setItemAsync(KEY, JSON.stringify(value)),
  clear: () => deleteItemAsync(KEY)
};
