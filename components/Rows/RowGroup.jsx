import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { spacing } from "../../constants/theme";
import Card from "../common/Card";

/** A card of rows with a rule between each. */
export default function RowGroup({ children, ...rest }) {
  return (
    <Card {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { marginHorizontal: spacing.gutter }
});
