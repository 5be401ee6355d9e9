import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { VIDEO_SEC } from "../../constants/limits";
import { useAppStore, useServices } from "../../contexts/services";
import { useKeepAwake } from "../../contexts/useKeepAwake";
import { returnToDay } from "../common/navigation";

/** Takes one photo or video with the viewfinder, and goes to the day where it was filed. */
export function useShooting(viewfinder) {
  const { actions, stores } = useServices();
  const { from } = useLocalSearchParams();
  const navigation = useNavigation();
  const isAppActive = useAppStore("phone", (phone) => phone.isActive);
  const [isBusy, setIsBusy] = useState(false);
  const [filmingSince, setFilmingSince] = useState(null);
  const place = useRef(null);
  const isShooting = useRef(false);
  useKeepAwake("filming", filmingSince !== null);

  useEffect(() => {
    place.current = actions.capture.findPlace();
  }, [actions]);

  // Unmounting the camera would lose the video, so going back stops and saves it instead.
  useEffect(() => {
    if (filmingSince === null) return;
    if (!isAppActive) viewfinder.current.stopVideo();
    return navigation.addListener("beforeRemove", (event) => {
      if (!isShooting.current) return;
      event.preventDefault();
      viewfinder.current.stopVideo();
    });
  }, [filmingSince, isAppActive, navigation, viewfinder]);

  function film({ maxBytes }) {
    setFilmingSince(Date.now());
    return viewfinder.current
      .recordVideo({ maxSec: VIDEO_SEC, maxBytes })
      .finally(() => setFilmingSince(null));
  }

  async function shoot(mode) {
    // On iOS a second call during a recording never settles.
    if (isShooting.current) return;
    isShooting.current = true;
    setIsBusy(true);
    const isSaved = await actions.capture.take({
      shoot: mode === "video" ? film : () => viewfinder.current.takePhoto(),
      place: place.current
    });
    isShooting.current = false;
    setIsBusy(false);
    if (!isSaved) return;

    const { today } = stores.calendar.getState();
    if (from !== today) actions.messages.notify("camera.savedToday");
    if (navigation.isFocused()) returnToDay(today);
  }

  return { shoot, isBusy, filmingSince };
}
