import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import { spacing, TARGET } from "../../constants/theme";

const RECORD_ROW = TARGET + 2 * spacing.snug;

/** Keeps the caption and the record button clear of the keyboard, and the keyboard up between items. */
export function useTyping() {
  const input = useRef(null);
  const scroller = useRef(null);
  const state = useRef({ isTyping: false, top: 0, bottom: 0, viewHeight: 0 });

  useEffect(() => {
    const listener = Keyboard.addListener("keyboardDidHide", () => {
      state.current.isTyping = false;
    });
    return () => listener.remove();
  }, []);

  function update(changes) {
    const { isTyping, top, bottom, viewHeight } = Object.assign(state.current, changes);
    const y = Math.min(top, bottom + RECORD_ROW - viewHeight);
    if (isTyping && y > 0) scroller.current?.scrollTo({ y, animated: false });
  }

  return {
    fieldProps: {
      inputRef: input,
      onFocus: () => update({ isTyping: true }),
      onLayout: ({ nativeEvent: { layout } }) =>
        update({ top: layout.y, bottom: layout.y + layout.height })
    },
    scrollProps: {
      ref: scroller,
      onLayout: ({ nativeEvent: { layout } }) => update({ viewHeight: layout.height })
    },
    keepKeyboard: () => state.current.isTyping && input.current?.focus()
  };
}
