import { POST_LENGTHS } from "@goodturn/rules/postFields";
import { useWatch } from "react-hook-form";
import { urgentNeededBy } from "../../../utils/deadlines";
import { ITEM_KIND_LOOKS, optionsOf, POST_KINDS, URGENCY_LOOKS } from "../../../utils/postKinds";
import { FormField, FormTextField, SegmentedControl } from "../../kit";
import { PostPhotosField } from "../../photos/PostPhotosField";
import { DeadlineField } from "./DeadlineField";
import { FoodFields } from "./FoodFields";
import { PostPlaceField } from "./PostPlaceField";

function PostText({ name, ...props }) {
    return <FormTextField name={name} max={POST_LENGTHS[name].max} {...props} />;
}

function SwapFields({ control }) {
    return (
        <>
            <PostText
                control={control}
                name="offerText"
                label="I offer"
                placeholder="The service you would give"
                multiline
            />
            <PostText
                control={control}
                name="wantText"
                label="I want"
                placeholder="The service you would like in return"
                multiline
            />
        </>
    );
}

// With icons, the three would not fit a small phone.
const URGENCIES = optionsOf(URGENCY_LOOKS).map(({ icon, ...option }) => option);

function UrgencyField({ form: { control, setValue }, value, onChange }) {
    const neededBy = useWatch({ control, name: "neededBy" });

    function handleChange(urgency) {
        onChange(urgency);
        if (urgency === "urgent" && !neededBy)
            setValue("neededBy", urgentNeededBy(new Date()), { shouldValidate: true });
    }

    return (
        <SegmentedControl
            label="Urgency"
            options={URGENCIES}
            hint={value === "urgent" && "This alerts your neighbours, so keep it for what can't wait."}
            value={value}
            onChange={handleChange}
        />
    );
}

const PURPOSES = {
    swap: "Trade your service for a neighbour's, one to one.",
    share: "Give away items or food that you no longer need.",
    help: "Ask the businesses around you for a hand.",
};

const PROMPTS = {
    swap: { title: "e.g. Lunches for a new logo", description: "How much work is it, and when suits you?" },
    item: {
        title: "e.g. Six café chairs",
        description: "What state is it in, and when can it be collected?",
    },
    food: { title: "e.g. Today's pastries", description: "What is there, and when was it made?" },
    help: { title: "e.g. Help moving a fridge", description: "What needs doing, and how long will it take?" },
};

/** The choices that shape the rest of the form come before anything is typed. */
export function PostFields({ form, isTypeFixed }) {
    const { control } = form;
    const [type, itemKind] = useWatch({ control, name: ["type", "itemKind"] });
    const isShare = type === "share";
    const kind = isShare ? itemKind : type;
    return (
        <>
            {!isTypeFixed && (
                <FormField
                    as={SegmentedControl}
                    control={control}
                    name="type"
                    label="Type"
                    options={optionsOf(POST_KINDS)}
                    hint={PURPOSES[type]}
                />
            )}
            {isShare && (
                <FormField
                    as={SegmentedControl}
                    control={control}
                    name="itemKind"
                    label="Item category"
                    options={optionsOf(ITEM_KIND_LOOKS)}
                />
            )}
            {kind === "help" && <FormField as={UrgencyField} control={control} name="urgency" form={form} />}
            <PostText control={control} name="title" label="Title" placeholder={PROMPTS[kind].title} />
            {isShare && (
                <PostText
                    control={control}
                    name="quantity"
                    label="Quantity"
                    placeholder="How many, or how much"
                />
            )}
            <PostText
                control={control}
                name="description"
                label="Description"
                placeholder={PROMPTS[kind].description}
                multiline
            />
            <FormField as={PostPhotosField} control={control} name="photoUrls" />
            {kind === "swap" && <SwapFields control={control} />}
            {kind === "food" && <FoodFields control={control} />}
            {kind === "help" && (
                <FormField as={DeadlineField} control={control} name="neededBy" deadline="neededBy" />
            )}
            <FormField as={PostPlaceField} control={control} name="place" />
        </>
    );
}
