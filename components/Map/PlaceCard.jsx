import { useWording } from "../../contexts/look";
import { useToday } from "../../contexts/services";
import { useQuery } from "../../contexts/useQuery";
import AppText from "../common/AppText";
import PictureCard from "../Picture/PictureCard";

/** There is no geocoding, so a place is known by its picture, dates and count. */
export default function PlaceCard({ place, onPress }) {
  const wording = useWording();
  const dates = wording.range(place.firstDay, place.lastDay, useToday());

  return (
    <PictureCard
      item={useQuery("item", place.id)}
      label={`${wording.describePin(place.count)}, ${dates}`}
      onPress={onPress}
    >
      <AppText type="heading">{wording.pictures(place.count)}</AppText>
      <AppText type="small">{dates}</AppText>
    </PictureCard>
  );
}
