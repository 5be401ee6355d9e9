import { Activity } from "react";
import { useQuery } from "../../contexts/useQuery";
import MonthWeeks from "./MonthWeeks";

export default function MonthPage({ month, isShown, size }) {
  const covers = useQuery("covers", `${month}-01`, `${month}-31`);
  return (
    <Activity mode={isShown ? "visible" : "hidden"}>
      {size && <MonthWeeks month={month} covers={covers} size={size} />}
    </Activity>
  );
}
