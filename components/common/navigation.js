import { router } from "expo-router";

/** A screen that a link opened has nothing behind it. */
export const goBack = (otherwise = "/") =>
  router.canGoBack() ? router.back() : router.replace(otherwise);

// `navigate`, unlike `push`, opens only one screen for a double tap.
export const open = (href) => router.navigate(href);

export const openDay = (day) => open(`/day/${day}`);

export const openItem = (id) => open(`/item/${id}`);

/** A map leads to an item and back again, which mustn't pile up maps without end. */
export function showOnMap(id, { routes }) {
  const href = `/map?item=${id}`;
  if (routes.some((route) => route.name === "map")) router.dismissTo(href);
  else open(href);
}

export const returnToDay = (day) => router.dismissTo(`/day/${day}`);
