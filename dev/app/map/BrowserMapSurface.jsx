import { useImperativeHandle, useRef, useState } from "react";
import { offsetOf, placeAt, withinZoomRange } from "../../../utils/mapView";
import { GridBackdrop } from "./GridBackdrop";

const TAP_SLACK = 4;
const WHEEL_PER_ZOOM = 300;
const KEY_STEPS = {
    ArrowLeft: { x: -60, y: 0 },
    ArrowRight: { x: 60, y: 0 },
    ArrowUp: { x: 0, y: -60 },
    ArrowDown: { x: 0, y: 60 },
};

const SURFACE = {
    position: "absolute",
    inset: 0,
    overflow: "clip",
    touchAction: "none",
    userSelect: "none",
    cursor: "grab",
};
const MARKER = { position: "absolute", left: "50%", top: "50%", padding: 0, border: 0, background: "none" };

function PlacedMarker({ marker, view }) {
    const { x, y } = offsetOf(view, marker);
    const style = { ...MARKER, transform: `translate(-50%, -50%) translate(${x}px, ${y}px)` };
    if (!marker.label) return <div style={style}>{marker.mark}</div>;
    return (
        <button
            aria-label={marker.label}
            style={{ ...style, cursor: "pointer" }}
            onPointerDown={(event) => event.stopPropagation()}
            onClick={marker.onPress}
        >
            {marker.mark}
        </button>
    );
}

/** A MapSurface that needs no tiles. It pans by dragging or with the arrow keys, and zooms with the wheel. */
export function BrowserMapSurface({ ref, view, palette, circle, markers, onViewChange, onPress }) {
    const [origin] = useState(view);
    const [draggedTo, setDraggedTo] = useState(null);
    const drag = useRef(null);
    const shown = draggedTo ?? view;
    useImperativeHandle(ref, () => ({ moveTo: onViewChange }));

    function handlePointerDown({ currentTarget, pointerId, clientX, clientY }) {
        currentTarget.setPointerCapture(pointerId);
        drag.current = { clientX, clientY, to: null };
    }

    function handlePointerMove(event) {
        if (!drag.current) return;
        const { clientX, clientY, to } = drag.current;
        const shift = { x: clientX - event.clientX, y: clientY - event.clientY };
        if (!to && Math.hypot(shift.x, shift.y) < TAP_SLACK) return;
        drag.current.to = { ...view, ...placeAt(view, shift) };
        setDraggedTo(drag.current.to);
    }

    function handleRelease() {
        if (drag.current?.to) onViewChange(drag.current.to);
        else if (drag.current) onPress?.();
        drag.current = null;
        setDraggedTo(null);
    }

    /** Zooms about the place under the pointer. */
    function handleWheel({ currentTarget, clientX, clientY, deltaY }) {
        const { left, top, width, height } = currentTarget.getBoundingClientRect();
        const [x, y] = [clientX - left - width / 2, clientY - top - height / 2];
        const zoom = withinZoomRange(view.zoom - deltaY / WHEEL_PER_ZOOM);
        onViewChange({ ...placeAt({ ...placeAt(view, { x, y }), zoom }, { x: -x, y: -y }), zoom });
    }

    return (
        <div
            role="group"
            aria-label="Map"
            tabIndex={0}
            style={SURFACE}
            onPointerDown={handlePointerDown}
            onPointerMove={handlePointerMove}
            onPointerUp={handleRelease}
            onPointerCancel={handleRelease}
            onWheel={handleWheel}
            onKeyDown={({ key }) =>
                key in KEY_STEPS && onViewChange({ ...view, ...placeAt(view, KEY_STEPS[key]) })
            }
        >
            <GridBackdrop view={shown} origin={origin} circle={circle} palette={palette} />
            {markers.map((marker) => (
                <PlacedMarker key={marker.key} marker={marker} view={shown} />
            ))}
        </div>
    );
}
