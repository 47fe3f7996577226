import { whyNotDecide } from "@goodturn/rules/moderation";
import { useRouter } from "expo-router";
import { Fragment } from "react";
import { View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { formatCount, formatMonth } from "../../utils/format";
import { Button, Card, IconButton, Tag } from "../kit";
import { MemberLine } from "../members/MemberLine";
import { Complaint } from "./Complaint";
import { Evidence } from "./Evidence";

const tagsOf = ({ targetType, subject, post, reports }) =>
    [
        { label: `${targetType} · ${formatCount(reports.length, "report")}`, tone: "amber" },
        post?.isHidden && { label: "Hidden", icon: "eye-off", tone: "red" },
        post?.updatedAt > reports.at(-1).evidence.updatedAt && {
            label: "Edited since",
            icon: "create",
            tone: "grey",
        },
        post?.isDeleted && { label: "Deleted", icon: "trash", tone: "grey" },
        subject.suspendedAt && { label: "Suspended", icon: "pause-circle", tone: "red" },
        subject.status === "deleting" && { label: "Leaving", icon: "exit", tone: "grey" },
    ].filter(Boolean);

const isSameCopy = (report, other) => JSON.stringify(report.evidence) === JSON.stringify(other?.evidence);

/** A target in the queue, with all its open reports. `onSanction` gets "hide" or "suspend". */
export function CaseCard({ item, onSanction, onDismiss }) {
    const router = useRouter();
    const now = useNow();
    const { targetType, subject, post, reports } = item;
    const isGone = post?.isDeleted || subject.status === "deleting";

    return (
        <Card tone="amber" role="article" className="gap-3">
            <View className="flex-row flex-wrap gap-2">
                {tagsOf(item).map((tag) => (
                    <Tag key={tag.label} {...tag} />
                ))}
            </View>
            <MemberLine
                member={subject}
                details={[subject.displayName, `Since ${formatMonth(subject.createdAt)}`]}
            >
                {!isGone && (
                    <IconButton
                        icon="open-outline"
                        label={post ? "Open post" : "Open business page"}
                        onPress={() => router.push(post ? `/post/${post.id}` : `/business/${subject.id}`)}
                    />
                )}
            </MemberLine>
            {reports.map((report, index) => (
                <Fragment key={report.id}>
                    {!isSameCopy(report, reports[index - 1]) && (
                        <Evidence
                            report={report}
                            label={index === 0 ? "As reported" : "After an edit"}
                            now={now}
                        />
                    )}
                    <Complaint report={report} subject={subject} now={now} />
                </Fragment>
            ))}
            <View className="gap-2 border-t border-line pt-3">
                <View className="flex-row flex-wrap gap-2">
                    {!isGone && !whyNotDecide("hide", item) && (
                        <Button
                            isCompact
                            className="grow"
                            icon="eye-off"
                            label={`Hide ${targetType}`}
                            onPress={() => onSanction("hide")}
                        />
                    )}
                    <Button
                        isCompact
                        className="grow"
                        variant="secondary"
                        label="Dismiss"
                        onPress={onDismiss}
                    />
                </View>
                <Button
                    isCompact
                    variant="danger"
                    icon="pause-circle"
                    label="Suspend member"
                    onPress={() => onSanction("suspend")}
                />
            </View>
        </Card>
    );
}
