import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { useDayColor } from "../../contexts/services";
import { useMovingQuery } from "../../contexts/useQuery";
import EmptyState from "../common/EmptyState";
import { goBack } from "../common/navigation";
import Pager from "../common/Pager";
import Screen from "../common/Screen";
import FullPicture from "../Picture/FullPicture";
import PositionDots from "./PositionDots";
import SlideControls from "./SlideControls";
import SlideshowBand from "./SlideshowBand";
import SpokenCaption from "./SpokenCaption";
import TheEnd from "./TheEnd";
import { useTelling } from "./useTelling";

const END = "the end";

export default function SlideshowScreen({ day }) {
  const { wording, isWide, isShort } = useLook();
  const { from } = useLocalSearchParams();
  // An id, not a number, so that a picture arriving meanwhile doesn't change the slide.
  const [shownId, setShownId] = useState(String(from));
  const { ids, items } = useMovingQuery("dayAround", day, shownId) ?? {};
  const count = ids?.length ?? 0;
  const isAtEnd = shownId === END;
  const index = isAtEnd ? count : Math.max(0, ids?.indexOf(shownId) ?? 0);
  const item = items?.[ids[index]];

  const goTo = (page) => setShownId(ids[page] ?? END);
  const close = () => goBack(`/day/${day}`);
  const position = isAtEnd
    ? wording.t("slideshow.end")
    : wording.t("common.position", { number: index + 1, total: count });
  const telling = useTelling({ item, isAtEnd, position, onAdvance: () => goTo(index + 1) });

  function renderPage(page) {
    if (page === count) return isAtEnd && <TheEnd onAgain={() => goTo(0)} onDone={close} />;
    const shown = items[ids[page]];
    return (
      shown && (
        <FullPicture
          key={shown.id}
          item={shown}
          soundOwner={telling.owner}
          style={styles.picture}
        />
      )
    );
  }

  const header = (
    <SlideshowBand day={day} number={Math.min(index + 1, count)} count={count} onClose={close} />
  );

  return (
    <Screen header={header} dayColor={useDayColor(day)}>
      {ids?.length === 0 && <EmptyState icon="image-outline" title={wording.t("day.empty")} />}
      {count > 0 && (
        <View style={[styles.fill, isWide && styles.row]}>
          <View style={styles.fill}>
            {!isShort && <PositionDots count={count} index={index} item={item} />}
            <Pager
              count={count + 1}
              index={index}
              onIndexChange={goTo}
              renderPage={renderPage}
              style={styles.fill}
            />
            {item && (
              <SpokenCaption
                key={item.id}
                item={item}
                soundOwner={telling.owner}
                style={styles.caption}
              />
            )}
          </View>
          <SlideControls
            isUpright={isWide}
            isPaused={telling.isPaused}
            onPrevious={index > 0 && (() => goTo(index - 1))}
            onReplay={!isAtEnd && telling.replay}
            onTogglePause={!isAtEnd && telling.togglePause}
            onNext={!isAtEnd && (() => goTo(index + 1))}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  picture: { flex: 1, marginHorizontal: 10, marginVertical: spacing.tight },
  caption: { maxHeight: "38%", marginHorizontal: 10, marginBottom: 6 }
});
