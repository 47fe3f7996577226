import { ChoicePills } from "../kit";

const ANSWERS = [
    { value: true, label: "Yes, it's my home", icon: "home" },
    { value: false, label: "No", icon: "storefront" },
];

const OUTCOMES = {
    true: "Neighbours see only an approximate spot, never your address.",
    false: "Neighbours see this exact spot.",
};

export function HomeQuestion({ value, onChange, error }) {
    return (
        <ChoicePills
            label="Is this your home?"
            options={ANSWERS}
            value={value}
            onChange={onChange}
            hint={OUTCOMES[value] ?? "A home is shown only approximately. Premises are shown exactly."}
            error={error}
        />
    );
}
