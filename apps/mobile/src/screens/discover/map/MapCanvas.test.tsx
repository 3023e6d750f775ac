import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Path } from "react-native-svg";
import MapCanvas from "./MapCanvas";

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  const part = (testID) => (props) => <View testID={testID} {...props} />;
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion() {} }));
    return <View testID="apple-map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    LocalTile: part("tile"),
    Polygon: part("land"),
    Circle: part("circle"),
  };
});
jest.mock("expo-asset", () => ({
  ...jest.requireActual("expo-asset"),
  useAssets: (modules) => [
    modules.map(() => ({ localUri: "file:///Festival%20Schedule/sea.png" })),
  ],
}));

const LEIPZIG = { lat: 51.34, lng: 12.37 };

function renderMap(onChange = () => {}) {
  render(
    <GestureHandlerRootView>
      <MapCanvas
        width={400}
        centre={LEIPZIG}
        radiusKm={100}
        span={4}
        points={[]}
        cities={[]}
        onChange={onChange}
      />
    </GestureHandlerRootView>,
  );
}

if (Platform.OS === "ios") {
  it("replaces Apple's map with the bundled tile, and reports only the user's own moves", () => {
    const onChange = jest.fn();
    renderMap(onChange);
    expect(screen.getByTestId("tile")).toHaveProp("pathTemplate", "/Festival Schedule/sea.png");
    expect(screen.getAllByTestId("land").length).toBeGreaterThan(1);

    const restAt = (latitude, longitude) =>
      fireEvent(screen.getByTestId("apple-map"), "regionChangeComplete", {
        latitude,
        longitude,
        longitudeDelta: 8,
      });
    restAt(51.341, 12.369);
    restAt(52.5, 13.4);
    expect(onChange.mock.calls).toEqual([[{ lat: 52.5, lng: 13.4 }, 4]]);
  });
} else {
  it("draws the outlines as SVG, without react-native-maps", () => {
    renderMap();
    expect(screen.UNSAFE_getAllByType(Path).length).toBeGreaterThan(2);
    expect(screen.queryByTestId("apple-map")).toBeNull();
  });
}
