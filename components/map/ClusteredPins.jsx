import { distanceKm } from "@goodturn/rules/distance";
import { useMemo, useRef, useState } from "react";
import { formatDistance } from "../../utils/format";
import { offsetOf, placeAt, viewOfCircle } from "../../utils/mapView";
import { groupPins } from "../../utils/pinGroups";
import { POST_KINDS } from "../../utils/postKinds";
import { MapFrame } from "./MapFrame";
import { GroupMark, PostMark, SpotMark } from "./MapMarks";
import { PinnedPosts } from "./PinnedPosts";

function describeGroup(area, group) {
    const { pins, splitsAt } = group;
    const away = `${formatDistance(distanceKm(area, group), true)} away`;
    if (pins.length === 1) return `${POST_KINDS[pins[0].type].label} post, ${away}`;
    return splitsAt ? `${pins.length} posts, ${away}. Zoom in` : `${pins.length} posts at one spot, ${away}`;
}

/**
 * Pins inside the circle of `area`, the member's point and radius, on a map of this `size`.
 * `children` lie on the map while no card does.
 */
export function ClusteredPins({ pins, area, size, children }) {
    const map = useRef(null);
    const wholeArea = viewOfCircle(area, size);
    const [view, setView] = useState(wholeArea);
    const [chosenIds, setChosenIds] = useState([]);
    const groupsIn = useMemo(() => groupPins(pins), [pins]);
    const openIds = chosenIds.filter((id) => pins.some((pin) => pin.id === id));
    const handleClose = () => setChosenIds([]);

    function handlePress({ lat, lng, pins: here, splitsAt }) {
        setChosenIds(splitsAt ? [] : here.map(({ id }) => id));
        if (splitsAt) return map.current.moveTo({ lat, lng, zoom: splitsAt });

        // The card covers the lower part of the map.
        const tooLowBy = offsetOf(view, { lat, lng }).y + size.height / 8;
        if (tooLowBy > 0) map.current.moveTo({ ...view, ...placeAt(view, { x: 0, y: tooLowBy }) });
    }

    const markers = groupsIn(view, size).map((group) => {
        const [{ id, type }] = group.pins;
        const isSelected = !group.splitsAt && openIds.includes(id);
        return {
            ...group,
            key: [id, group.pins.length, isSelected].join(),
            label: describeGroup(area, group),
            onPress: () => handlePress(group),
            mark:
                group.pins.length > 1 ? (
                    <GroupMark pins={group.pins} isSelected={isSelected} />
                ) : (
                    <PostMark type={type} isSelected={isSelected} />
                ),
        };
    });

    return (
        <>
            <MapFrame
                ref={map}
                initialView={wholeArea}
                resetLabel="Show my whole area"
                circle={area}
                markers={[{ ...area, key: "own", mark: <SpotMark /> }, ...markers]}
                onViewChange={setView}
                onPress={handleClose}
            />
            {openIds.length > 0 ? <PinnedPosts ids={openIds} onClose={handleClose} /> : children}
        </>
    );
}
