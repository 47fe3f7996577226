import { offsetOf, pointsPerKm } from "../../../utils/mapView";

const SQUARE_METRES = [10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000];
const LEAST_SQUARE_POINTS = 40;

/** In place of streets: squares of a stated size, fixed to the ground at `origin`, and the member's circle. */
export function GridBackdrop({ view, origin, circle, palette }) {
    const scale = pointsPerKm(view);
    const metres = SQUARE_METRES.find((length) => (length / 1000) * scale >= LEAST_SQUARE_POINTS);
    const side = (metres / 1000) * scale;
    const { x, y } = offsetOf(view, origin);
    const centre = circle && offsetOf(view, circle);
    const lines = (angle) => `linear-gradient(${angle}deg, ${palette.line} 1px, transparent 1px)`;

    return (
        <svg
            aria-hidden
            width="100%"
            height="100%"
            style={{
                backgroundImage: `${lines(180)}, ${lines(90)}`,
                backgroundSize: `${side}px ${side}px`,
                backgroundPosition: `calc(50% + ${x + side / 2}px) calc(50% + ${y + side / 2}px)`,
            }}
        >
            {circle && (
                <circle
                    cx="50%"
                    cy="50%"
                    r={circle.radiusKm * scale}
                    transform={`translate(${centre.x} ${centre.y})`}
                    fill={palette.accent}
                    fillOpacity={0.07}
                    stroke={palette.accent}
                    strokeWidth={2}
                />
            )}
            <text x={22} y="100%" dy={-14} fill={palette.grey} fontFamily="sans-serif" fontSize={12}>
                {`Each square is ${metres < 1000 ? `${metres} m` : `${metres / 1000} km`}`}
            </text>
        </svg>
    );
}
