import { useBottomRoom } from "../../context/BottomRoomContext";
import { FormScroll } from "./FormScroll";

/** The scrolling part of a page, with its margins and the gaps between its children. */
export function ScrollBody({ className = "gap-5", ...props }) {
    const paddingBottom = useBottomRoom();
    return (
        <FormScroll
            className={`grow px-5 pt-4 ${className}`}
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
            {...props}
        />
    );
}
