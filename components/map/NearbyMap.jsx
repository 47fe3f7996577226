import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useBottomRoom } from "../../context/BottomRoomContext";
import { useMapPins } from "../../hooks/useMapPins";
import { useMember } from "../../hooks/useMember";
import { useTabReselect } from "../../hooks/useTabReselect";
import { formatCount, formatRadius } from "../../utils/format";
import { NO_POSTS_YET } from "../../utils/postWording";
import { Notice, Text } from "../kit";
import { ClusteredPins } from "./ClusteredPins";

const styles = StyleSheet.create({ overMap: { pointerEvents: "box-none" } });

function describePins({ pins, hasMore, isLoading }, radiusKm) {
    if (isLoading) return "Looking for posts…";
    if (pins.length === 0) return NO_POSTS_YET;
    return `${hasMore ? "The newest " : ""}${formatCount(pins.length, "post")} within ${formatRadius(radiusKm)}`;
}

/** The feed as a map, under the `filter` row. */
export function NearbyMap({ type, filter }) {
    const { lat, lng, radiusKm } = useMember();
    const read = useMapPins(type);
    const paddingBottom = useBottomRoom() - 12;
    const [size, setSize] = useState(null);
    useTabReselect(read.refresh);

    // A tab that is out of sight measures nothing.
    const handleLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout);

    return (
        <View className="flex-1 gap-3 px-5 pt-4" style={{ paddingBottom }}>
            {filter}
            <View testID="nearby-map" className="flex-1" onLayout={handleLayout}>
                {size && (
                    <ClusteredPins
                        key={[lat, lng, radiusKm].join()}
                        pins={read.pins}
                        area={{ lat, lng, radiusKm }}
                        size={size}
                    >
                        <View className="absolute left-3 right-16 top-3" style={styles.overMap}>
                            {read.error && read.pins.length === 0 ? (
                                <Notice tone="grey" message={read.error.message} onAction={read.refresh} />
                            ) : (
                                <View className="self-start rounded-[20px] border border-line bg-card px-3.5 py-2">
                                    <Text variant="smallStrong" role="status" maxFontSizeMultiplier={1.4}>
                                        {describePins(read, radiusKm)}
                                    </Text>
                                </View>
                            )}
                        </View>
                    </ClusteredPins>
                )}
            </View>
        </View>
    );
}
