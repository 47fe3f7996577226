import { ACCEPT_LIMITS, keepsAcceptedOnReopen, whyNotReopen } from "@goodturn/rules/postLife";
import { useState } from "react";
import { useDialog } from "../context/DialogContext";
import { useServices } from "../context/ServicesContext";
import { LEAVING_QUESTIONS, LEAVING_RING_QUESTION } from "../utils/responseWording";
import { showToast } from "../utils/toast";
import { useAction } from "./useAction";

/** Accepts, declines, withdraws or completes the response of a scene, `{member, post, response, now}`. */
export function useResponseChange(scene) {
    const { haptics } = useServices();
    const { confirm } = useDialog();
    const [lastAction, setLastAction] = useState(null);
    const patch = useAction((send, path, action) => send("PATCH", path, { action }));

    async function askForMorePeople(post) {
        if (!keepsAcceptedOnReopen(post) || whyNotReopen(scene.member, post, scene.now)) return;
        const needsMore = await confirm({
            title: "Still need more people?",
            message: `Keep your post in the feed, and you can accept up to ${ACCEPT_LIMITS.help} helpers in all.`,
            confirmLabel: "Yes, keep asking",
            cancelLabel: "No, that's enough",
            icon: "people",
        });
        if (needsMore) await patch.run(`/posts/${post.id}`, "reopen");
    }

    async function change(action) {
        const usual = LEAVING_QUESTIONS[action]?.(scene);
        const question = usual && scene.response.ringLeg ? LEAVING_RING_QUESTION : usual;
        if (question && !(await confirm({ ...question, isDanger: true }))) return;

        setLastAction(action);
        const { ok, result } = await patch.run(`/responses/${scene.response.id}`, action);
        if (!ok || question) return;

        haptics.success();
        if (result.state === "completed") showToast({ title: "Exchange completed" });
        if (action === "accept") await askForMorePeople(result.post);
    }

    return { change, busyAction: patch.isBusy ? lastAction : null, error: patch.error };
}
