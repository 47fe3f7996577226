import * as fc from "fast-check";
import { offsetOf, placeAt, viewOfCircle } from "../../utils/mapView";
import { groupPins } from "../../utils/pinGroups";

const SIZE = { width: 350, height: 600 };

const between = (min, max) => fc.double({ min, max, noNaN: true });
const area = fc.record({
    lat: between(-78, 78),
    lng: fc.oneof(between(-180, 180), fc.constantFrom(-179.999, 179.999)),
    radiusKm: fc.constantFrom(1, 3, 5, 10),
});
const offsets = fc.array(fc.record({ x: between(-175, 175), y: between(-300, 300) }), { maxLength: 40 });

test("every pin on the screen is in exactly one group, across the date line too", () => {
    fc.assert(
        fc.property(area, offsets, (circle, spots) => {
            const view = viewOfCircle(circle, SIZE);
            const pins = spots.map((spot, id) => ({ id, ...placeAt(view, spot) }));
            const grouped = groupPins(pins)(view, SIZE).flatMap((group) => group.pins);

            expect(grouped.sort((one, other) => one.id - other.id)).toEqual(pins);
            expect(pins.map((pin) => offsetOf(view, pin))).toEqual(
                spots.map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })),
            );
        }),
        { seed: 4 },
    );
});
