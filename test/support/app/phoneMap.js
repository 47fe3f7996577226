import { act, screen } from "@testing-library/react-native";
import MapView from "react-native-maps";

// The library's own components render. Only its calls into Google Maps are stood in for.
const getCamera = jest.spyOn(MapView.prototype, "getCamera");

export const phoneMap = () => screen.UNSAFE_getByType(MapView);

function comeToRest(map, camera) {
    getCamera.mockResolvedValue(camera);
    return map.props.onRegionChangeComplete();
}

jest.spyOn(MapView.prototype, "animateCamera").mockImplementation(function (camera) {
    comeToRest(this, camera);
});

/** As if the member had dragged the map to this view. */
export const restMapAt = ({ lat, lng, zoom }) =>
    act(() => comeToRest(phoneMap(), { center: { latitude: lat, longitude: lng }, zoom }));
