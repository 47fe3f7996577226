import { useDownload } from "../../hooks/useDownload";
import { Notice, SettingsRow } from "../kit";

const FILE = { path: "/members/me/export.zip", name: "goodturn-data.zip", type: "application/zip" };

export function DownloadDataRow() {
    const download = useDownload();
    return (
        <>
            <SettingsRow
                icon="download"
                tone="green"
                label="Download my data"
                detail="A copy, with your photos"
                isBusy={download.isBusy}
                onPress={() => download.run(FILE)}
            />
            <Notice tone="red" message={download.error?.message} />
        </>
    );
}
