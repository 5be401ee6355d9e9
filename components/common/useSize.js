import { useCallback, useState } from "react";

/** `[size, onLayout]`. A screen that is covered measures zero, which is ignored. */
export function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    if (width === 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout];
}
