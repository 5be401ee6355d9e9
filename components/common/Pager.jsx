import { useLayoutEffect, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Carousel } from "react-native-reanimated-carousel";
import { useLook } from "../../contexts/look";
import { useSize } from "./useSize";
import { useSwipes } from "./useSwipes";

// Pointing at a picture shouldn't move it.
const SWIPE_START = 30;
const SETTLE_MS = 200;
// Short, so that a hard flick skips no picture.
const GLIDE_SEC = 0.05;

const needRealSwipe = (gesture) => gesture.activeOffsetX([-SWIPE_START, SWIPE_START]);

/** `count` full-width pages. Only the one at `index` and its neighbours are mounted. */
export default function Pager({ count, index, onIndexChange, renderPage, style }) {
  const { isMotionReduced } = useLook();
  const canSwipe = useSwipes();
  const [size, onLayout] = useSize();
  const carousel = useRef(null);
  const pages = useMemo(() => Array.from({ length: count }, (_, page) => page), [count]);

  useLayoutEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index)
      carousel.current?.scrollTo({ index, animated: false });
  }, [index, count]);

  return (
    <View style={style} onLayout={onLayout}>
      {size && (
        <GestureHandlerRootView style={StyleSheet.absoluteFill}>
          <Carousel
            key={`${size.width} ${count}`}
            ref={carousel}
            data={pages}
            defaultIndex={index}
            renderWindowSize={2}
            // The default undoes a slow drag that comes to rest, however far it went.
            snapMode="nearest"
            snapMomentum={GLIDE_SEC}
            scrollEnabled={canSwipe}
            animation={{ type: "timing", duration: isMotionReduced ? 0 : SETTLE_MS }}
            onConfigurePanGesture={needRealSwipe}
            onSnapToItem={onIndexChange}
            renderItem={({ item: page }) => <View style={styles.page}>{renderPage(page)}</View>}
            style={size}
          />
        </GestureHandlerRootView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 }
});
