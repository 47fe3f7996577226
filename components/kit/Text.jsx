import { Text as NativeText } from "react-native";

const VARIANTS = {
    display:
        "font-heavy text-[34px] uppercase leading-[37px] tracking-[-1.2px] roomy:text-[40px] roomy:leading-[43px]",
    heading:
        "font-heavy text-[24px] uppercase leading-[28px] tracking-[-0.8px] roomy:text-[30px] roomy:leading-[34px]",
    headline: "font-heavy text-[26px] leading-[32px] tracking-[-0.5px]",
    title: "font-heavy text-[20px] leading-[26px] tracking-[-0.3px]",
    strong: "font-heavy text-[16px] leading-[22px]",
    body: "font-plain text-[16px] leading-[24px]",
    small: "font-plain text-[14px] leading-[20px]",
    smallStrong: "font-heavy text-[14px] leading-[20px]",
    caption: "font-firm text-[12px] leading-[16px]",
    action: "font-heavy text-[13px] uppercase leading-[18px] tracking-[1.3px]",
    label: "font-heavy text-[11px] uppercase leading-[16px] tracking-[1.6px]",
};

// Headings start large, and at twice the size one word would be wider than a phone.
const MAX_GROWTH = { display: 1.1, heading: 1.2, headline: 1.4, title: 1.6 };

/** All text. `tone` is a palette colour: ink, muted, white, accent, green… `className` is for layout. */
export function Text({ variant = "body", tone = "ink", className = "", ...props }) {
    return (
        <NativeText
            className={`min-w-0 ${VARIANTS[variant]} text-${tone} ${className}`}
            maxFontSizeMultiplier={MAX_GROWTH[variant] ?? 2}
            {...props}
        />
    );
}
