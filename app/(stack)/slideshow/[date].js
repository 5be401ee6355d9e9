import DayRoute from "../../../components/common/DayRoute";
import SlideshowScreen from "../../../components/Slideshow/SlideshowScreen";

export default function Route() {
  return <DayRoute screen={SlideshowScreen} />;
}
