import { CATEGORY_LABELS } from "@goodturn/rules/members";
import { View } from "react-native";
import { verdictOf } from "../../utils/exchangeWording";
import { termsOf } from "../../utils/postWording";
import { Text } from "../kit";
import { Thumbnails } from "../photos/Thumbnails";

/** For each type of target, its copy as a heading and some lines. */
const READINGS = {
    post: (post, now) => [
        post.title,
        post.description,
        ...termsOf(post, now).map(({ label, value }) => `${label}: ${value}`),
    ],
    reference: (reference) => [verdictOf(reference).label, reference.sentence],
    member: (card) => [
        card.businessName,
        `${card.displayName} · ${CATEGORY_LABELS[card.category]}`,
        card.servicesOffered,
    ],
};

/** What a report's target said at the moment it was reported. */
export function Evidence({ report, label, now }) {
    const [heading, ...lines] = READINGS[report.targetType](report.evidence, now).filter(Boolean);
    const { photoUrl, photoUrls = photoUrl ? [photoUrl] : [] } = report.evidence;
    return (
        <View className="gap-1 rounded-2xl border border-line bg-panel p-3">
            <Text variant="label" tone="muted">
                {label}
            </Text>
            <Text variant="strong" selectable>
                {heading}
            </Text>
            {lines.map((line, index) => (
                <Text key={index} variant="small" selectable>
                    {line}
                </Text>
            ))}
            <Thumbnails photos={photoUrls} />
        </View>
    );
}
