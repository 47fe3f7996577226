import { View } from "react-native";
import { optionsOf, POST_KINDS } from "../../utils/postKinds";
import { Pill } from "../kit";

const FILTERS = [{ value: "all", label: "All" }, ...optionsOf(POST_KINDS)];

/** All, Swap, Share and Help. `children` end the row. */
export function FeedFilter({ value, onChange, children }) {
    return (
        <View className="flex-row items-start gap-1.5">
            <View role="radiogroup" aria-label="Type of post" className="flex-1 flex-row flex-wrap gap-1.5">
                {FILTERS.map(({ value: type, label, tone }) => (
                    <Pill
                        key={type}
                        label={label}
                        tone={tone}
                        isSelected={type === value}
                        onPress={() => onChange(type)}
                        className="grow"
                        style={{ paddingLeft: 4, paddingRight: 4 }}
                    />
                ))}
            </View>
            {children}
        </View>
    );
}
