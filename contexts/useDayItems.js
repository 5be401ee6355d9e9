import { useState } from "react";
import { useMovingQuery } from "./useQuery";

const FIRST_PAGE = 24;

/** A day's items, read as far as they are scrolled. The caller must be keyed by the day. */
export function useDayItems(day) {
  const [limit, setLimit] = useState(FIRST_PAGE);
  const items = useMovingQuery("dayItems", day, limit);
  return { items, loadMore: () => items?.length === limit && setLimit(limit * 4) };
}
