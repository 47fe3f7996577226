import { MINUTE } from "@goodturn/rules/time";
import { useDownload } from "../../hooks/useDownload";
import { Notice, SettingsRow } from "../kit";

const FILE = {
    path: "/members/me/export",
    name: "goodturn-data.json",
    type: "application/json",
    timeout: MINUTE,
};

export function DownloadDataRow() {
    const download = useDownload();
    return (
        <>
            <SettingsRow
                icon="download"
                tone="green"
                label="Download my data"
                detail="A copy, in one file"
                isBusy={download.isBusy}
                onPress={() => download.run(FILE)}
            />
            <Notice tone="red" message={download.error?.message} />
        </>
    );
}
