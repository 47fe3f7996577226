import { View } from "react-native";
import { verdictOf } from "../../utils/exchangeWording";
import { formatMonth } from "../../utils/format";
import { Byline, IconButton, Panel, Tag, Text } from "../kit";
import { ReportButton } from "../safety/ReportButton";

export function Reference({ reference, from, isOwn }) {
    return (
        <Panel className="flex-row">
            <View className="flex-1 items-start gap-2">
                <Tag {...verdictOf(reference)} className="max-w-full" />
                {reference.sentence ? <Text selectable>{reference.sentence}</Text> : null}
                <Byline parts={[from, formatMonth(reference.createdAt)]} />
            </View>
            {!isOwn && (
                <ReportButton
                    as={IconButton}
                    variant="plain"
                    report={{ targetType: "reference", targetId: reference.id }}
                />
            )}
        </Panel>
    );
}
