import { whyNotConfirmHandover, whyNotRelease } from "@goodturn/rules/handovers";
import { isLive } from "@goodturn/rules/postLife";
import { awaitsAnswerFrom } from "@goodturn/rules/proposals";
import { hasPassed } from "@goodturn/rules/time";
import { View } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useDownload } from "../../hooks/useDownload";
import { useIsOffline } from "../../hooks/useIsOffline";
import { formatDayAndClock } from "../../utils/format";
import { otherPartyOf } from "../../utils/responseWording";
import { showToast } from "../../utils/toast";
import { Button, IconButton, Notice, Text } from "../kit";
import { OverlapWarning } from "./OverlapWarning";

export function PinnedHandover({ scene, handover, onChange }) {
    const { member, post, response, now } = scene;
    const path = `/responses/${response.id}`;
    const isOffline = useIsOffline();
    const download = useDownload();
    const confirm = useAction((send, proposalId) =>
        send("PATCH", `${path}/handover`, { action: "confirm", proposalId }),
    );
    const release = useAction(async (send) => {
        await send("POST", `${path}/no-show`);
        showToast({
            title: `${otherPartyOf(scene)} is released`,
            message: isLive(post, now)
                ? "Your post is open again."
                : "Your post has ended, but you can post it again.",
        });
    });
    const isToCome = !hasPassed(handover.startsAt, now);

    return (
        <View className="gap-2 border-t border-line pt-2">
            <View className="flex-row items-center gap-2">
                <View accessible className="flex-1">
                    <Text variant="label" tone={handover.confirmedAt ? "green" : "amber"}>
                        {handover.confirmedAt ? "Handover agreed" : "Handover proposed"}
                    </Text>
                    <Text variant="strong">{formatDayAndClock(handover.startsAt, now)}</Text>
                    <Text variant="small" tone="muted" selectable>
                        {handover.place}
                    </Text>
                </View>
                {handover.confirmedAt && isToCome && (
                    <IconButton
                        icon="calendar-outline"
                        label="Add to calendar"
                        isDisabled={isOffline || download.isBusy}
                        onPress={() =>
                            download.run({
                                path: `${path}/handover.ics`,
                                name: "handover.ics",
                                type: "text/calendar",
                            })
                        }
                    />
                )}
                <IconButton icon="create-outline" label="Change handover" onPress={onChange} />
            </View>
            {isToCome && <OverlapWarning handover={handover} />}
            {awaitsAnswerFrom(member, handover) && !whyNotConfirmHandover(scene, handover) && (
                <Button
                    isCompact
                    icon="checkmark"
                    label="Confirm handover"
                    isBusy={confirm.isBusy}
                    isDisabled={isOffline}
                    onPress={() => confirm.run(handover.id)}
                />
            )}
            {!whyNotRelease(scene, handover) && (
                <Button
                    isCompact
                    variant="danger"
                    label="No-show? Release them"
                    isBusy={release.isBusy}
                    isDisabled={isOffline}
                    onPress={() => release.run()}
                />
            )}
            <Notice tone="red" message={(confirm.error ?? release.error ?? download.error)?.message} />
        </View>
    );
}
