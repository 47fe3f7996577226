import { useState } from "react";
import { Button } from "../kit";
import { ReportSheet } from "./ReportSheet";

/** A button with its ReportSheet, which gets `report`. `as` and the other props say how it looks. */
export function ReportButton({ as: Trigger = Button, report, ...look }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Trigger
                icon="flag-outline"
                label={`Report ${report.targetType}`}
                variant="secondary"
                onPress={() => setIsOpen(true)}
                {...look}
            />
            <ReportSheet key={report.targetId} {...report} isOpen={isOpen} onClose={() => setIsOpen(false)} />
        </>
    );
}
