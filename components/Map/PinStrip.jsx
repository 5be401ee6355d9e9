import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useLook } from "../../contexts/look";
import { chunksOf } from "../../utils/lists";
import ActionButton from "../common/ActionButton";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Pager from "../common/Pager";
import StripPage from "./StripPage";

export default function PinStrip({ places, onClose }) {
  const { wording, isTablet, isShort } = useLook();
  const [wantedPage, setPage] = useState(0);
  const ids = useMemo(() => places.flatMap((place) => place.itemIds), [places]);
  const perPage = isTablet ? 2 : 3;
  const pages = useMemo(() => chunksOf(ids, perPage), [ids, perPage]);
  const page = Math.min(wantedPage, pages.length - 1);
  const { t } = wording;

  const arrow = (name, icon, to) => (
    <ActionButton
      testID={name}
      icon={icon}
      label={t(`common.${name}`)}
      disabled={!pages[to]}
      onPress={() => setPage(to)}
      style={styles.arrow}
    />
  );

  return (
    <Card style={styles.strip}>
      <View style={styles.row}>
        <AppText type="heading" role="heading" aria-level={2} maxScale={1.4} style={styles.title}>
          {wording.pictures(ids.length)}
        </AppText>
        <ActionButton tone="plain" icon="close" label={t("map.allPlaces")} onPress={onClose} />
      </View>
      <Pager
        count={pages.length}
        index={page}
        onIndexChange={setPage}
        renderPage={(index) => (
          <StripPage ids={pages[index]} perPage={perPage} isShown={index === page} />
        )}
        style={{ height: isTablet ? 260 : isShort ? 90 : 116 }}
      />
      <View style={[styles.row, styles.arrows]}>
        {arrow("previous", "arrow-left", page - 1)}
        <AppText type="label" maxScale={1.2} isCentered style={styles.fill}>
          {`${page + 1} / ${pages.length}`}
        </AppText>
        {arrow("next", "arrow-right", page + 1)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.snug,
    paddingHorizontal: spacing.tight
  },
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  title: { flex: 1, paddingLeft: spacing.snug },
  arrows: { padding: 4, paddingVertical: spacing.snug },
  arrow: { width: "30%" }
});
