import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { coalesce } from "../utils/async";
import { useServices } from "./services";

function useAnswer(request) {
  const { read, stores } = useServices();
  const [answer, setAnswer] = useState({});

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      const load = coalesce(async () => {
        if (!isCurrent) return;
        try {
          const value = await read(...JSON.parse(request));
          const text = JSON.stringify(value);
          const isSame = (old) => old.request === request && old.text === text;
          if (isCurrent) setAnswer((old) => (isSame(old) ? old : { request, value, text }));
        } catch (error) {
          if (isCurrent) setAnswer({ error });
        }
      });
      load();
      const unsubscribe = stores.calendar.subscribe((now, before) => {
        if (now.revision !== before.revision) load();
      });
      return () => {
        isCurrent = false;
        unsubscribe();
      };
    }, [read, stores, request])
  );

  if (answer.error) throw answer.error;
  return answer;
}

/**
 * One of database/queries.js, kept fresh while the screen is in view.
 * Undefined until these very arguments are answered, so another day's rows never show.
 */
export function useQuery(name, ...args) {
  const request = JSON.stringify([name, args]);
  const answer = useAnswer(request);
  return answer.request === request ? answer.value : undefined;
}

/** For a window that moves over one list: the last answer stays until the next one comes. */
export const useMovingQuery = (name, ...args) => useAnswer(JSON.stringify([name, args])).value;
