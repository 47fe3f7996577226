import { showToast } from "../../utils/toast";

/** A desktop browser has no share sheet, so what would go into one is copied. */
export async function shareByClipboard({ message, url }) {
    await navigator.clipboard.writeText(`${message} ${url}`);
    showToast({ title: "Link copied", message: url, icon: "link" });
}
